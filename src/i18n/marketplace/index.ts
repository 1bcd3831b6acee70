import { quote, quoteAcceptance, quoteRequest, quoteState } from './quotes';
import { comparison, marketplace, priceRange, servicePackage, vendor } from './vendors';

export const marketplaceMessages = {
  comparison,
  marketplace,
  priceRange,
  quote,
  quoteAcceptance,
  quoteRequest,
  quoteState,
  servicePackage,
  vendor,
};

export const marketplaceErrors = {
  balanceBeforeDeposit: {
    vi: 'Hạn trả nốt không thể trước hạn đặt cọc.',
    en: 'The balance cannot be due before the deposit.',
  },
  budgetItemFilled: {
    vi: 'Hạng mục này đã có chi phí thực tế. Hãy chọn hạng mục khác.',
    en: 'This item already has an actual cost. Choose another.',
  },
  comparisonFull: {
    vi: 'Chỉ so sánh được {{limit}} gói một lúc. Hãy bỏ bớt một gói.',
    en: 'You can compare {{limit}} packages at a time. Remove one first.',
  },
  depositTooLarge: {
    vi: 'Tiền cọc không thể lớn hơn giá đã báo.',
    en: 'The deposit cannot exceed the quoted amount.',
  },
  inclusionsTooLong: {
    vi: 'Tối đa 30 dòng, mỗi dòng 120 ký tự.',
    en: 'Use at most 30 lines of 120 characters each.',
  },
  offerEndDateInvalid: {
    vi: 'Hãy chọn ngày hết ưu đãi, từ hôm nay trở đi.',
    en: 'Choose the offer’s last day, today or later.',
  },
  packageUnavailable: {
    vi: 'Gói này không còn nữa. Hãy chọn gói khác.',
    en: 'This package is no longer offered. Choose another.',
  },
  quoteAmountChanged: {
    vi: 'Nhà cung cấp vừa đổi giá. Hãy quay lại xem giá mới trước khi chốt.',
    en: 'The vendor has just changed the amount. Go back and review it before you accept.',
  },
  quoteAmountFixed: {
    vi: 'Giá đã chốt không thể sửa. Hãy ghi khoản phát sinh vào một hạng mục riêng.',
    en: 'An accepted amount cannot change. Record extra costs as an item of their own.',
  },
  quoteClosed: {
    vi: 'Báo giá này đã được chốt hoặc từ chối.',
    en: 'This quote has already been accepted or declined.',
  },
  quoteNotAnswered: { vi: 'Nhà cung cấp chưa báo giá.', en: 'The vendor has not answered yet.' },
  quoteToOwnPage: {
    vi: 'Bạn không thể hỏi giá Trang do mình quản trị.',
    en: 'You cannot ask your own Page for a quote.',
  },
};
