import { noop } from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  onIdTokenChanged,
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

    watchIdToken: listener => onIdTokenChanged(auth, user => user && listener()),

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
      const user = requireCurrentUser();
      await updatePassword(user, newPassword).catch(rethrowAsAppError);
      // The server pushes only to sign-ins made since the change. A failure here does not undo it.
      await signInWithEmailAndPassword(auth, user.email ?? '', newPassword).catch(noop);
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
