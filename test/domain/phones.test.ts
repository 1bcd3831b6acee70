import { toE164 } from '../../src/domain';
import cases from '../cases/phones.json';

test.each([
  ...cases,
  { typed: '+840912345678', e164: '+84912345678' },
  { typed: '+84 168 234 5678', e164: '+84382345678' },
  { typed: '1682345678', e164: '+84382345678' },
  { typed: '844000001', e164: '+84844000001' },
  { typed: '０９１２３４５６７８', e164: '+84912345678' },
])('"$typed" parses as $e164', ({ typed, e164 }) => {
  expect(toE164(typed)).toBe(e164);
});
