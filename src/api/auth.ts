import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import { AppError } from '../domain/errors';
import type { AuthApi } from './Api';
import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebase';
import { rethrowAsAppError } from './firebaseErrors';

export function createAuthApi({ auth, functions }: FirebaseClients): AuthApi {
  function requireCurrentUser(): User {
    if (!auth.currentUser) {
      throw new AppError('unauthenticated');
    }
    return auth.currentUser;
  }

  return {
    watchIdentity: listener =>
      onAuthStateChanged(auth, user =>
        listener(user && { userId: user.uid, email: user.email, phone: user.phoneNumber }),
      ),

    async signUpWithEmail(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
    },

    async signInWithEmail(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
    },

    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      await sendPasswordResetEmail(auth, email).catch(rethrowAsAppError);
    },

    async changePassword(newPassword) {
      await updatePassword(requireCurrentUser(), newPassword).catch(rethrowAsAppError);
    },

    requestPhoneCode: (phone, language) =>
      callFunction(functions, 'requestPhoneCode', { phone, language }),

    async verifyPhoneCode(phone, code) {
      const { token } = await callFunction<{ token: string }>(functions, 'verifyPhoneCode', {
        phone,
        code,
      });
      await signInWithCustomToken(auth, token).catch(rethrowAsAppError);
    },

    async hasModeratorRole() {
      const { claims } = await requireCurrentUser().getIdTokenResult().catch(rethrowAsAppError);
      return claims.moderator === true;
    },

    signOut: () => signOut(auth),
  };
}
