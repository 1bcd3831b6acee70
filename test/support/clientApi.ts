import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { getOrigin, HOST, PROJECT_ID } from '../../dev/addresses';
import { ports } from '../../dev/environment';
import { SAMPLE_PASSWORD } from '../../dev/sample/accounts';
import { createApi } from '../../src/api/createApi';
import { createId } from '../../src/domain/ids';
import { FUNCTIONS_REGION } from '../../src/domain/region';

/** The app's own `Api` in Node, signed in as `account`. Its calls go through the Functions emulator. */
export async function createClientApi(account) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, createId());
  const clients = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectAuthEmulator(clients.auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(clients.functions, HOST, ports.functions);

  const api = createApi(clients);
  await api.signInWithEmail(account.email, SAMPLE_PASSWORD);
  return api;
}
