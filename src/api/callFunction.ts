import { httpsCallable, type Functions } from 'firebase/functions';
import { rethrowAsAppError } from './firebaseErrors';

export const REQUEST_TIMEOUT_MS = 20_000;

export async function callFunction<Output>(
  functions: Functions,
  name: string,
  input: object,
  timeout: number = REQUEST_TIMEOUT_MS,
): Promise<Output> {
  // The callable protocol sends undefined as null, which an optional field would reject.
  const definedInput: unknown = JSON.parse(JSON.stringify(input));
  const response = await httpsCallable<unknown, Output>(functions, name, { timeout })(
    definedInput,
  ).catch(rethrowAsAppError);
  return response.data;
}
