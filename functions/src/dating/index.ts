import { FieldValue } from 'firebase-admin/firestore';
import type { datingOperations } from '../../../src/domain/dating/operations';
import { AppError } from '../../../src/domain/errors';
import { deleteDocuments, parseDocument, parseDocuments, updateDocuments } from '../core/documents';
import type { ServerArea } from '../core/serverArea';
import { deleteAttachedMedia } from '../media/attachments';
import { answerIntroduction, listReceivedIntroductions } from './inbox';
import { createIntroduction, listSentIntroductions } from './introducer';
import {
  getCard,
  getOwnProfile,
  getVisibleCandidate,
  listCandidates,
  saveProfile,
  setDatingEnabled,
} from './profiles';
import { datingProfileSchema, introductionSchema } from './records';

export const datingArea: ServerArea<typeof datingOperations> = {
  handlers: {
    'dating.getOwnProfile': getOwnProfile,
    'dating.setEnabled': setDatingEnabled,
    'dating.saveProfile': saveProfile,
    'dating.getCard': getCard,
    'introduction.listCandidates': listCandidates,
    'introduction.create': createIntroduction,
    'introduction.listSent': listSentIntroductions,
    'introduction.listReceived': listReceivedIntroductions,
    'introduction.answer': answerIntroduction,
  },

  reportTargets: {
    datingProfile: {
      async getSnapshot(context, userId) {
        const candidate = await getVisibleCandidate(context, userId);
        if (!candidate) {
          throw new AppError('notFound');
        }
        return { authorId: userId, text: candidate.profile.about, media: candidate.profile.photos };
      },
      async setHidden({ db }, userId, isHidden) {
        await db.doc(`datingProfiles/${userId}`).update({ isHidden });
      },
    },
  },

  /** Holds only the user's own consents. */
  async exportUserData({ db }, userId) {
    const [profile, received, sent] = await Promise.all([
      db.doc(`datingProfiles/${userId}`).get(),
      db.collection('introductions').where('personIds', 'array-contains', userId).get(),
      db.collection('introductions').where('introducerId', '==', userId).get(),
    ]);
    return {
      datingProfile: parseDocument(profile, datingProfileSchema),
      receivedIntroductions: parseDocuments(received, introductionSchema).map(
        ({ note, createdAt, consents }) => ({ note, createdAt, consent: consents[userId] ?? null }),
      ),
      sentIntroductions: parseDocuments(sent, introductionSchema).map(({ note, createdAt }) => ({
        note,
        createdAt,
      })),
    };
  },

  async deleteUserData(context, userId) {
    const { db } = context;
    await deleteDocuments(
      db.collection('introductions').where('personIds', 'array-contains', userId),
    );
    await deleteDocuments(db.collection('introductions').where('introducerId', '==', userId));
    await updateDocuments(
      db.collection('datingProfiles').where('introducerIds', 'array-contains', userId),
      { introducerIds: FieldValue.arrayRemove(userId) },
    );
    await deleteAttachedMedia(context, `datingProfiles/${userId}`);
    await db.doc(`datingProfiles/${userId}`).delete();
  },
};
