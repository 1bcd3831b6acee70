import { FirebaseError } from 'firebase/app';
import { AppError, errorDetailsSchema, type ErrorCode } from '../domain/errors';

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountSuspended',
  'auth/user-not-found': 'wrongCredentials',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a request that never reached the server as `internal`.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'permission-denied': 'forbidden',
  unavailable: 'unreachable',
};

export function rethrowAsAppError(error: unknown): never {
  if (!(error instanceof FirebaseError)) {
    throw error;
  }
  const refusal = errorDetailsSchema.safeParse('details' in error ? error.details : undefined).data;
  throw new AppError(refusal?.code ?? ERROR_CODES[error.code] ?? 'unknown', refusal?.params);
}
