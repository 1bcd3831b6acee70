import type { accountOperations } from '../../../src/domain/account/operations';
import type { ServerArea } from '../core/serverArea';
import { confirmEmail, requestEmailCode } from './emailConfirmation';
import { correctBirthDate } from './registration';

export const accountArea: ServerArea<typeof accountOperations> = {
  handlers: {
    'account.requestEmailCode': requestEmailCode,
    'account.confirmEmail': confirmEmail,
    'account.correctBirthDate': correctBirthDate,
  },
};
