import { legal } from './legal';
import { lock } from './lock';
import { settings } from './settings';
import { signIn } from './signIn';

const rating = {
  title: { vi: 'Bạn thấy Hai Họ thế nào?', en: 'How do you like Hai Họ?' },
  comment: { vi: 'Góp ý cho chúng tôi (không bắt buộc)', en: 'Anything to add? (optional)' },
  notNow: { vi: 'Để sau', en: 'Not now' },
  thanks: { vi: 'Cảm ơn bạn đã góp ý', en: 'Thank you for your feedback' },
};

export const accountMessages = { signIn, settings, legal, lock, rating };

export const accountErrors = {
  invalidPhone: { vi: 'Số điện thoại chưa đúng.', en: 'This is not a valid phone number.' },
  invalidEmail: { vi: 'Địa chỉ email chưa đúng.', en: 'This is not a valid email address.' },
  invalidUsername: {
    vi: 'Dùng 3–30 chữ không dấu, chữ số, dấu chấm hoặc gạch dưới; bắt đầu bằng chữ hoặc số.',
    en: 'Use 3–30 plain letters, digits, dots or underscores, starting with a letter or digit.',
  },
  invalidBirthDate: {
    vi: 'Ngày sinh phải trước hôm nay.',
    en: 'The birth date must be before today.',
  },
  weakPassword: {
    vi: 'Mật khẩu cần ít nhất 8 ký tự.',
    en: 'The password needs at least 8 characters.',
  },
  wrongCredentials: { vi: 'Email hoặc mật khẩu chưa đúng.', en: 'The email or password is wrong.' },
  tooManyAttempts: {
    vi: 'Bạn đã thử quá nhiều lần. Vui lòng thử lại sau.',
    en: 'Too many attempts. Please try again later.',
  },
  emailInUse: {
    vi: 'Email này đã có tài khoản. Hãy đăng nhập.',
    en: 'This email already has an account. Sign in instead.',
  },
  usernameTaken: { vi: 'Tên người dùng này đã có người chọn.', en: 'This username is taken.' },
  termsNotAccepted: {
    vi: 'Bạn cần đồng ý với điều khoản để tiếp tục.',
    en: 'You need to accept the terms to continue.',
  },
  wrongCode: {
    vi: 'Mã chưa đúng. Vui lòng nhập lại.',
    en: 'That code is wrong. Please try again.',
  },
  codeExpired: {
    vi: 'Mã này đã hết hiệu lực. Hãy lấy mã mới.',
    en: 'This code is no longer valid. Ask for a new one.',
  },
  unlockFailed: {
    vi: 'Chưa xác minh được là bạn. Vui lòng thử lại.',
    en: 'We could not confirm that it is you. Please try again.',
  },
  birthDateLocked: {
    vi: 'Người dưới 18 tuổi không thể đổi sang ngày sinh sớm hơn. Vui lòng liên hệ hỗ trợ.',
    en: 'Someone under 18 cannot change to an earlier birth date. Please contact support.',
  },
};
