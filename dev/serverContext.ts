import { ports, siteUrl, standInsUrl } from './environment';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../functions/src/core/context';
import { HOST, PROJECT_ID } from './addresses';
import { createServerStandIns } from './standIns/serverStandIns';

process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;

/** A context for running server code in this process against the emulators and stand-ins. */
export function createServerContext(overrides: Partial<ServerContext> = {}): ServerContext {
  const app =
    getApps()[0] ?? initializeApp({ projectId: process.env.HAIHO_PROJECT_ID ?? PROJECT_ID });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    services: createServerStandIns(standInsUrl),
    siteUrl,
    now: Date.now(),
    ...overrides,
  };
}
