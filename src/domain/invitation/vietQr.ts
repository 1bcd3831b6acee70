import { Banks, QRPay, VietQRStatus } from 'vietnam-qr-pay';
import { z } from 'zod';
import { AppError } from '../errors';

const MAX_AMOUNT_VND = 9_999_999_999_999;
const MAX_MESSAGE_LENGTH = 25;

/** A renamed bank is listed under both names with one BIN; the later entry is the current one. */
const BANK_NAMES = new Map(
  Banks.filter(bank => bank.vietQRStatus !== VietQRStatus.NOT_SUPPORTED).map(bank => [
    bank.bin,
    bank.shortName,
  ]),
);

/** The banks that can receive a VietQR transfer. */
export const BANKS = [...BANK_NAMES].map(([bin, name]) => ({ bin, name }));

export function getBankName(bankBin: string): string {
  return BANK_NAMES.get(bankBin) ?? bankBin;
}

export const bankBinSchema = z.string().refine(bin => BANK_NAMES.has(bin), 'bankRequired');

/** Accepts the spaces, dots and dashes with which people group an account number. */
export const bankAccountNumberSchema = z
  .string()
  .overwrite(account => account.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(/^[A-Za-z0-9]{1,19}$/, 'invalidBankAccount');

const transferSchema = z.object({
  bankBin: z.string().regex(/^\d{6}$/),
  account: bankAccountNumberSchema,
  amount: z.number().int().min(0).max(MAX_AMOUNT_VND).optional(),
  message: z.string().transform(toTransferMessage).optional(),
});

/** The text of a VietQR code. Throws `invalidInput` for a transfer that the format cannot hold. */
export function vietQrPayload(transfer: z.input<typeof transferSchema>): string {
  const { data, error } = transferSchema.safeParse(transfer);
  if (error) {
    throw new AppError('invalidInput', { field: error.issues[0]?.path.join('.') ?? '' });
  }
  return QRPay.initVietQR({
    bankBin: data.bankBin,
    bankNumber: data.account,
    amount: data.amount ? String(data.amount) : undefined,
    purpose: data.message,
  }).build();
}

/** Banks accept at most `MAX_MESSAGE_LENGTH` printable ASCII characters. */
function toTransferMessage(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D')
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, '')
    .trim()
    .slice(0, MAX_MESSAGE_LENGTH);
}
