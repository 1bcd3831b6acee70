import type { accountOperations } from '../../../src/domain/account/operations';
import { toVietnamDate } from '../../../src/domain/dates';
import { deleteDocuments } from '../core/documents';
import type { ServerArea } from '../core/serverArea';
import { confirmEmail, requestEmailCode } from './emailConfirmation';
import { correctBirthDate } from './registration';
import { getUser } from './users';

export const accountArea: ServerArea<typeof accountOperations> = {
  handlers: {
    'account.requestEmailCode': requestEmailCode,
    'account.confirmEmail': confirmEmail,
    'account.correctBirthDate': correctBirthDate,
    // One document a day, so a retry does not count twice.
    'account.sendFeedback': async ({ db, now, user }, feedback) => {
      await db
        .doc(`feedback/${user.id}_${toVietnamDate(now)}`)
        .set({ ...feedback, userId: user.id, createdAt: now });
    },
  },

  async exportUserData(context, userId) {
    const { db, auth } = context;
    const { email, phoneNumber } = await auth.getUser(userId);
    const queries = [
      ['feedback', db.collection('feedback').where('userId', '==', userId)] as const,
      ...(await db.doc(`users/${userId}`).listCollections()).map(
        collection => [collection.id, collection] as const,
      ),
    ];
    const sections = await Promise.all(
      queries.map(async ([name, query]) => [
        name,
        (await query.get()).docs.map(document => document.data()),
      ]),
    );
    return {
      account: { ...(await getUser(context, userId)), email, phoneNumber },
      ...Object.fromEntries(sections),
    };
  },

  async deleteUserData({ db }, userId) {
    await deleteDocuments(db.collection('feedback').where('userId', '==', userId));
    await deleteDocuments(db.collection('usernames').where('userId', '==', userId));
  },
};
