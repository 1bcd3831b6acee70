import { builder, builderStep, cardColor, cardTheme } from './builder';
import { brideBirthOrder, card, groomBirthOrder } from './card';
import { cardForm } from './cardForms';
import { invitation, invitationState, sendStatus } from './management';

export const invitationMessages = {
  builder,
  builderStep,
  card,
  cardColor,
  cardForm,
  cardTheme,
  brideBirthOrder,
  groomBirthOrder,
  invitation,
  invitationState,
  sendStatus,
};

export const invitationErrors = {
  bankRequired: { vi: 'Vui lòng chọn ngân hàng.', en: 'Please choose a bank.' },
  invalidBankAccount: {
    vi: 'Số tài khoản gồm 1 đến 19 chữ số hoặc chữ cái không dấu.',
    en: 'An account number has 1 to 19 digits or unaccented letters.',
  },
  coupleNamesRequired: {
    vi: 'Thiệp cần có tên cô dâu và chú rể.',
    en: 'The card needs both of your names.',
  },
  invitationCeremonyRequired: {
    vi: 'Hãy chọn ít nhất một buổi lễ cho thiệp.',
    en: 'Choose at least one ceremony for the card.',
  },
  invitationNotPublished: {
    vi: 'Thiệp chưa được đăng.',
    en: 'The invitation has not been published.',
  },
  rsvpClosed: {
    vi: 'Thiệp đã ngừng nhận hồi âm. Nếu có thay đổi, xin báo trực tiếp cho gia đình.',
    en: 'Replies are closed. If your plans change, please tell the family directly.',
  },
  senderNotConfirmed: {
    vi: 'Hãy xác nhận email của bạn trước khi gửi thiệp hàng loạt.',
    en: 'Confirm your email address before sending invitations in bulk.',
  },
  tooManyCards: {
    vi: 'Mỗi lần in được tối đa {{limit}} thiệp. Hãy chọn ít khách hơn.',
    en: 'At most {{limit}} cards can be printed at once. Select fewer guests.',
  },
};
