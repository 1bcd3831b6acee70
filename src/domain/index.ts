export { toLunarDate } from './lunar';
export { matchesName } from './names';
export { toE164 } from './phones';
