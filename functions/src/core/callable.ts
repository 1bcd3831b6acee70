import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { AppError } from '../../../src/domain/errors';
import type { Caller } from './context';

/** Sends an `AppError` with its details, by which clients tell a refusal from a network fault. */
export function createCallable(
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(options, async request => {
    try {
      return await handleRequest(request);
    } catch (error) {
      throw error instanceof AppError
        ? new HttpsError('failed-precondition', error.message, error.details)
        : error;
    }
  });
}

export function getCaller({ auth }: CallableRequest<unknown>): Caller | null {
  if (!auth) {
    return null;
  }
  return {
    userId: auth.uid,
    email: auth.token.email ?? null,
    phone: auth.token.phone_number ?? null,
    signedInAt: auth.token.auth_time * 1000,
  };
}

/** Google's front end appends the peer's address; earlier entries are chosen by the client. */
export function getCallerAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}
