import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getOrigin } from '../../dev/addresses';
import { ports } from '../../dev/environment';

// Each test file gets an emulator project of its own.
const projectId = `demo-${randomUUID().slice(0, 18)}`;
process.env.HAIHO_PROJECT_ID = projectId;

// An emulator that was started with saved data copies that data into every new project.
beforeAll(() =>
  fetch(
    `${getOrigin(ports.firestore)}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  ),
);

afterAll(() => Promise.all(getApps().map(deleteApp)));
