import { Transaction } from 'firebase-admin/firestore';

/**
 * A query can reach the server after contention has aborted its transaction. The SDK retries that
 * transaction only if the message says that it "has expired", which the emulator words differently.
 */
export function translateEmulatorTransactionErrors() {
  const { get } = Transaction.prototype;
  Transaction.prototype.get = function (target) {
    return get.call(this, target).catch(error => {
      error.message = error.message.replace(
        'Transaction is invalid or closed',
        'The transaction has expired',
      );
      throw error;
    });
  };
}
