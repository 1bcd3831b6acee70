import { giftKind, gifts } from './gifts';
import { keepsake } from './keepsake';
import { desk, deskPrint, deskPrintFileName, scanFailure, scanFailureHint } from './reception';

export const deskMessages = {
  desk,
  deskPrint,
  deskPrintFileName,
  giftKind,
  gifts,
  keepsake,
  scanFailure,
  scanFailureHint,
};

export const deskErrors = {
  giftAmountTooSmall: {
    vi: 'Hãy nhập từ 10.000 ₫ trở lên. Năm trăm nghìn thì gõ 500k.',
    en: 'Enter at least 10,000 ₫. For five hundred thousand, type 500k.',
  },
  goldUnreadable: {
    vi: 'Chưa rõ là bao nhiêu vàng. Hãy nhập dưới 1.000 chỉ, như 2 hoặc 0,5 hoặc 5 phân.',
    en: 'This is not a clear weight. Enter under 1,000 chỉ, like 2, 0.5 or 5 phân.',
  },
  nothingToPrint: {
    vi: 'Buổi lễ này chưa có khách hoặc bàn để in.',
    en: 'This ceremony has no guests or tables to print yet.',
  },
};
