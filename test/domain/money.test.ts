import { parseVnd } from '../../src/domain';
import cases from '../cases/money.json';

test.each([
  ...cases,
  { typed: ' 15 TRIỆU ĐỒNG ', vnd: 15_000_000 },
  { typed: '15 triệu'.normalize('NFD'), vnd: 15_000_000 },
  { typed: '15\u00a0000\u00a0000\u00a0₫', vnd: 15_000_000 },
  { typed: '15,000,000.00', vnd: 15_000_000 },
  { typed: '1 tỷ 2', vnd: 1_200_000_000 },
  { typed: '1 tỉ 200 triệu', vnd: 1_200_000_000 },
  { typed: '1tr500', vnd: 1_500_000 },
  { typed: '1tr500k', vnd: 1_500_000 },
  { typed: '0,5tr', vnd: 500_000 },
  { typed: '5 trăm ngàn', vnd: 500_000 },
  { typed: '5 trăm', vnd: null },
  { typed: '1.500 triệu', vnd: null },
  { typed: '15.00.000', vnd: null },
  { typed: '500k 2tr', vnd: null },
  { typed: '1,5tr5', vnd: null },
  { typed: '10-15tr', vnd: null },
  { typed: '100 usd', vnd: null },
  { typed: '1e6', vnd: null },
  { typed: '9'.repeat(20), vnd: null },
])('"$typed" parses as $vnd', ({ typed, vnd }) => {
  expect(parseVnd(typed)).toBe(vnd);
});
