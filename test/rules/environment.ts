import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { HOST } from '../../dev/addresses';
import { ports } from '../../dev/environment';
import { userSchema } from '../../src/domain/account/user';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: {
      host: HOST,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** The viewer `visitor` is signed out. */
export const getDatabase = memoize(viewer =>
  (viewer === 'visitor'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(viewer)
  ).firestore(),
);

export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => database.doc(path).set(data)),
    );
  });
}

export function createUser(id, fields = {}) {
  return userSchema.parse({
    id,
    authId: id,
    displayName: id,
    username: id,
    birthDate: '2012-01-01',
    settings: {},
    termsAcceptedAt: 0,
    createdAt: 0,
    ...fields,
  });
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}
