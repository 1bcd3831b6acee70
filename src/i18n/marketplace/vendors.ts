export const marketplace = {
  title: { vi: 'Dịch vụ cưới', en: 'Marketplace' },
  segment: { vi: 'Dịch vụ', en: 'Vendors' },
  search: { vi: 'Tìm nhà cung cấp', en: 'Search vendors' },
  browse: { vi: 'Xem dịch vụ cưới', en: 'Browse vendors' },
  service: { vi: 'Loại dịch vụ', en: 'Service' },
  province: { vi: 'Tỉnh, thành', en: 'Province' },
  price: { vi: 'Mức giá', en: 'Price' },
  hasOffer: { vi: 'Ưu đãi', en: 'On offer' },
  clearFilters: { vi: 'Bỏ bộ lọc', en: 'Clear filters' },
  emptyTitle: { vi: 'Chưa thấy nhà cung cấp nào', en: 'No vendors found' },
  emptyMessage: {
    vi: 'Bạn làm dịch vụ cưới? Hãy tạo Trang để các cặp đôi tìm thấy bạn.',
    en: 'Do you offer wedding services? Create a Page so that couples can find you.',
  },
  noMatchMessage: {
    vi: 'Thử tên khác hoặc bỏ bớt bộ lọc.',
    en: 'Try another name or fewer filters.',
  },
};

export const priceRange = {
  under5: { vi: 'Dưới 5 triệu', en: 'Under 5 million' },
  from5To15: { vi: '5 đến dưới 15 triệu', en: '5 to under 15 million' },
  from15To50: { vi: '15 đến dưới 50 triệu', en: '15 to under 50 million' },
  from50: { vi: 'Từ 50 triệu', en: '50 million and up' },
};

export const vendor = {
  listTitle: { vi: 'Nhà cung cấp', en: 'Vendors' },
  nationwide: { vi: 'Toàn quốc', en: 'Nationwide' },
  priceOnRequest: { vi: 'Liên hệ báo giá', en: 'Price on request' },
  portfolio: { vi: 'Ảnh đã thực hiện', en: 'Portfolio' },
  emptyPortfolioMessage: {
    vi: 'Thêm ảnh từ những đám cưới bạn đã làm để các cặp đôi thấy phong cách của bạn.',
    en: 'Add photos of weddings you have worked on, so that couples can see your style.',
  },
  edit: { vi: 'Khu vực và ảnh', en: 'Area and portfolio' },
  serviceArea: { vi: 'Khu vực phục vụ', en: 'Service area' },
  openPage: { vi: 'Xem Trang {{name}}', en: 'Open the Page of {{name}}' },
  save: { vi: 'Lưu {{name}}', en: 'Save {{name}}' },
  unsave: { vi: 'Bỏ lưu {{name}}', en: 'Unsave {{name}}' },
  noSavedTitle: { vi: 'Chưa lưu nhà cung cấp nào', en: 'No saved vendors' },
  noSavedMessage: {
    vi: 'Chạm vào dấu trang trên một nhà cung cấp hoặc gói dịch vụ để xem lại ở đây.',
    en: 'Tap the bookmark on a vendor or a package to find it here later.',
  },
};

export const servicePackage = {
  title: { vi: 'Gói dịch vụ', en: 'Package' },
  listTitle: { vi: 'Gói dịch vụ', en: 'Packages' },
  add: { vi: 'Thêm gói', en: 'Add package' },
  edit: { vi: 'Sửa gói', en: 'Edit package' },
  delete: { vi: 'Xóa gói', en: 'Delete package' },
  deleteMessage: {
    vi: 'Các yêu cầu báo giá đã nhận cho gói này vẫn được giữ.',
    en: 'The quote requests that you received for it are kept.',
  },
  name: { vi: 'Tên gói', en: 'Package name' },
  description: { vi: 'Mô tả', en: 'Description' },
  priceField: { vi: 'Giá từ', en: 'Price from' },
  priceUnit: { vi: 'Cách tính giá', en: 'Pricing' },
  packageUnit: { vi: 'Trọn gói', en: 'Whole package' },
  tableUnit: { vi: 'Mỗi bàn', en: 'Per table' },
  packagePrice: { vi: 'Từ {{amount}}', en: 'From {{amount}}' },
  tablePrice: { vi: 'Từ {{amount}}/bàn', en: 'From {{amount}} a table' },
  inclusions: { vi: 'Gói gồm có', en: 'Inclusions' },
  inclusionsHint: { vi: 'Mỗi dòng một mục.', en: 'One on each line.' },
  offer: { vi: 'Ưu đãi', en: 'Offer' },
  offerHint: { vi: 'Để trống nếu không có ưu đãi.', en: 'Leave it empty if there is no offer.' },
  offerEndDate: { vi: 'Ngày hết ưu đãi', en: 'Last day of the offer' },
  offerUntil: { vi: 'Ưu đãi đến {{date}}', en: 'Offer until {{date}}' },
  emptyMessage: {
    vi: 'Chưa có gói nào được đăng. Bạn vẫn có thể hỏi báo giá.',
    en: 'No packages are listed yet. You can still ask for a quote.',
  },
  emptyAdminMessage: {
    vi: 'Hãy thêm gói đầu tiên để các cặp đôi xem giá và so sánh.',
    en: 'Add your first package so that couples can see and compare prices.',
  },
  noSavedTitle: { vi: 'Chưa lưu gói nào', en: 'No saved packages' },
};

export const comparison = {
  title: { vi: 'So sánh gói', en: 'Compare packages' },
  add: { vi: 'So sánh', en: 'Compare' },
  remove: { vi: 'Bỏ so sánh', en: 'Remove' },
  open: { vi: 'Xem so sánh ({{count}})', en: 'View comparison ({{count}})' },
  ask: { vi: 'Hỏi giá', en: 'Ask' },
  removeColumn: { vi: 'Bỏ', en: 'Remove' },
  until: { vi: 'Đến {{date}}', en: 'Until {{date}}' },
  differences: { vi: 'Khác nhau', en: 'Differences' },
  common: { vi: 'Gói nào cũng có', en: 'In every package' },
  included: { vi: 'Có', en: 'Yes' },
  excluded: { vi: 'Không', en: 'No' },
  emptyTitle: { vi: 'Chọn 2 hoặc 3 gói', en: 'Choose 2 or 3 packages' },
  emptyMessage: {
    vi: 'Chạm “So sánh” dưới một gói của bất kỳ nhà cung cấp nào.',
    en: 'Tap “Compare” under a package of any vendor.',
  },
  unavailable: {
    vi: 'Có gói bạn chọn hiện không còn nữa.',
    en: 'A package that you chose is no longer available.',
  },
};
