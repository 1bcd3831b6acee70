import { QRPay } from 'vietnam-qr-pay';
import { vietQrPayload } from '../../src/domain';
import { getBankName } from '../../src/domain/invitation/vietQr';
import cases from '../cases/vietqr.json';

const TRANSFER = { bankBin: '970436', account: '0000123456' };

test.each(cases)(
  'account $account at bank $bankBin has the expected payload',
  ({ payload, ...transfer }) => {
    expect(vietQrPayload(transfer)).toBe(payload);
  },
);

test.each(['0000 123 456', '0000.123.456', ' 0000-123456 '])(
  'the account number "%s" gives the payload of a clean one',
  account => {
    expect(vietQrPayload({ ...TRANSFER, account })).toBe(vietQrPayload(TRANSFER));
  },
);

test('a message loses its accents and is cut to 25 characters', () => {
  const payload = vietQrPayload({ ...TRANSFER, message: 'Đặt cọc tiệc cưới nhà hàng Sen Vàng' });

  expect(new QRPay(payload).additionalData.purpose).toBe('Dat coc tiec cuoi nha han');
});

test.each([
  { bankBin: '9704' },
  { account: '' },
  { account: '1'.repeat(20) },
  { amount: -1 },
  { amount: 1.5 },
  { amount: 1e13 },
])('a transfer with %j is refused', fields => {
  expect(() => vietQrPayload({ ...TRANSFER, ...fields })).toThrow('invalidInput');
});

test('a renamed bank has its current name', () => {
  expect(getBankName('970449')).toBe('LPBank');
});
