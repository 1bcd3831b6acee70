export const budget = {
  title: { vi: 'Ngân sách', en: 'Budget' },
  items: { vi: 'Hạng mục', en: 'Categories' },
  payments: { vi: 'Lịch trả', en: 'Payments' },
  vendors: { vi: 'Nhà cung cấp', en: 'Vendors' },
  estimated: { vi: 'Dự tính', en: 'Estimated' },
  actual: { vi: 'Thực tế', en: 'Actual' },
  actualHint: {
    vi: 'Giá đã chốt. Chưa chốt thì để trống.',
    en: 'The agreed price. Leave it empty until you have one.',
  },
  paid: { vi: 'Đã trả', en: 'Paid' },
  remaining: { vi: 'Còn lại', en: 'Remaining' },
  remainingHint: { vi: 'Dự tính trừ đã trả', en: 'Estimated less paid' },
  stillOwed: { vi: 'Còn phải trả', en: 'Still owed' },
  stillOwedHint: { vi: 'Thực tế trừ đã trả', en: 'Actual less paid' },
  overEstimate: { vi: 'Vượt {{amount}}', en: '{{amount}} over' },
  paidOfTotal: { vi: 'Đã trả {{paid}} / {{total}}', en: 'Paid {{paid}} of {{total}}' },
  otherItems: { vi: 'Khác', en: 'Other' },
  payer: { vi: 'Bên chi trả', en: 'Who pays' },
  category: { vi: 'Tên hạng mục', en: 'Category' },
  vendor: { vi: 'Nhà cung cấp', en: 'Vendor' },
  addItem: { vi: 'Thêm hạng mục', en: 'Add category' },
  editItem: { vi: 'Sửa hạng mục', en: 'Edit category' },
  deleteItem: { vi: 'Xóa hạng mục', en: 'Delete category' },
  deleteItemMessage: {
    vi: 'Các đợt thanh toán của hạng mục này cũng bị xóa.',
    en: 'Its payments are deleted too.',
  },
  emptyTitle: { vi: 'Chưa có hạng mục nào', en: 'No categories yet' },
  emptyMessage: {
    vi: 'Ghi số tiền dự tính cho tiệc, ảnh, trang phục… để biết đã chi bao nhiêu và còn bao nhiêu.',
    en: 'Estimate the banquet, photos and outfits to see what is spent and what is left.',
  },
};

export const budgetCategory = {
  banquet: { vi: 'Tiệc cưới', en: 'Banquet' },
  photos: { vi: 'Chụp ảnh, quay phim', en: 'Photo and video' },
  outfits: { vi: 'Trang phục', en: 'Outfits' },
  jewelry: { vi: 'Nhẫn, trang sức', en: 'Rings and jewellery' },
  giftTrays: { vi: 'Tráp, sính lễ', en: 'Betrothal gifts' },
  decoration: { vi: 'Trang trí', en: 'Decoration' },
  makeup: { vi: 'Trang điểm', en: 'Make-up' },
  transport: { vi: 'Xe hoa, đi lại', en: 'Transport' },
  invitations: { vi: 'Thiệp, quà cảm ơn', en: 'Cards and favours' },
};

export const payments = {
  add: { vi: 'Thêm đợt trả', en: 'Add payment' },
  edit: { vi: 'Sửa đợt trả', en: 'Edit payment' },
  delete: { vi: 'Xóa đợt trả', en: 'Delete payment' },
  titleField: { vi: 'Nội dung', en: 'Description' },
  titlePlaceholder: { vi: 'Đặt cọc, trả nốt…', en: 'Deposit, balance…' },
  amount: { vi: 'Số tiền', en: 'Amount' },
  dueDate: { vi: 'Hạn trả', en: 'Due date' },
  paidDate: { vi: 'Ngày đã trả', en: 'Paid on' },
  paidDateHint: { vi: 'Chưa trả thì để trống.', en: 'Leave it empty until it is paid.' },
  paidOn: { vi: 'Đã trả {{date}}', en: 'Paid {{date}}' },
  markPaid: { vi: 'Đã trả: {{title}}', en: 'Paid: {{title}}' },
  emptyTitle: { vi: 'Chưa có đợt trả nào', en: 'No payments yet' },
  emptyMessage: {
    vi: 'Ghi tiền cọc và các đợt trả của từng hạng mục để được nhắc khi đến hạn.',
    en: 'Record each category’s deposit and instalments to be reminded when they are due.',
  },
};

export const projectVendors = {
  add: { vi: 'Thêm nhà cung cấp', en: 'Add vendor' },
  edit: { vi: 'Sửa nhà cung cấp', en: 'Edit vendor' },
  delete: { vi: 'Xóa nhà cung cấp', en: 'Delete vendor' },
  name: { vi: 'Tên nhà cung cấp', en: 'Vendor name' },
  service: { vi: 'Dịch vụ', en: 'Service' },
  contact: { vi: 'Liên hệ', en: 'Contact' },
  contactPlaceholder: { vi: 'Số điện thoại, Zalo hoặc email', en: 'Phone, Zalo or email' },
  quotedPrice: { vi: 'Giá đã báo', en: 'Quoted price' },
  quoted: { vi: 'Báo giá {{amount}}', en: 'Quoted {{amount}}' },
  onApp: { vi: 'Có trên Hai Họ', en: 'On Hai Họ' },
  emptyTitle: { vi: 'Chưa có nhà cung cấp', en: 'No vendors yet' },
  emptyMessage: {
    vi: 'Lưu liên hệ và báo giá của nhà hàng, studio, tiệm hoa… dù họ có dùng Hai Họ hay không.',
    en: 'Keep the contact and quote of each venue, studio or florist, on Hai Họ or not.',
  },
};
