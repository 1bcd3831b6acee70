import { getOperationDefinition } from '../domain/operations';
import type { Api } from './Api';
import { createAuthApi } from './auth';
import { callFunction } from './callFunction';
import { createDatabaseApi } from './database';
import type { FirebaseClients } from './firebase';

export function createApi(firebase: FirebaseClients): Api {
  return {
    ...createAuthApi(firebase),
    ...createDatabaseApi(firebase.firestore),
    callOperation: (operation, input) =>
      callFunction(
        firebase.functions,
        'api',
        { operation, input },
        getOperationDefinition(operation).timeoutMs,
      ),
  };
}
