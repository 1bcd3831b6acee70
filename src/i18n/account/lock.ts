export const lock = {
  setting: { vi: 'Khóa sinh trắc học', en: 'Biometric lock' },
  settingHint: {
    vi: 'Bảo vệ không gian riêng và mục mai mối',
    en: 'Protects the couple space and matchmaking',
  },
  prompt: { vi: 'Mở khóa Hai Họ', en: 'Unlock Hai Họ' },
  usePasscode: { vi: 'Dùng mật mã', en: 'Use passcode' },
  lockedTitle: { vi: 'Nội dung đang khóa', en: 'This is locked' },
  lockedMessage: {
    vi: 'Dùng vân tay, khuôn mặt hoặc mật mã của máy để xem.',
    en: 'Use your fingerprint, face or passcode to see it.',
  },
  signInToUnlock: {
    vi: 'Không dùng được vân tay hay mật mã trên máy này. Hãy xác nhận tài khoản của bạn để mở khóa.',
    en: 'A fingerprint or passcode cannot be used on this phone. Confirm your account to unlock.',
  },
  unlock: { vi: 'Mở khóa', en: 'Unlock' },
};
