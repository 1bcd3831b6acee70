export { vietQrPayload } from './invitation/vietQr';
export { toLunarDate } from './lunar';
export { parseVnd } from './money';
export { compareNames, matchesName } from './names';
export { toE164 } from './phones';
