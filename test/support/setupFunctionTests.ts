import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getOrigin } from '../../dev/addresses';
import { ports } from '../../dev/environment';
import { observeFirestoreRequests } from './firestoreRequests';
import { hasExpiryPolicy, listMissingIndexes, toQueryShape } from './indexes';
import { translateEmulatorTransactionErrors } from './transactionErrors';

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

translateEmulatorTransactionErrors();

// Each test also checks that production has the indexes and expiry policies that it relied on.
const queries = [];
const expiringCollections = new Set();

observeFirestoreRequests((_method, request) => {
  const query = request.structuredQuery ?? request.structuredAggregationQuery?.structuredQuery;
  if (query?.from[0].collectionId) {
    queries.push(toQueryShape(query));
  }
  request.writes
    ?.filter(write => write.update?.fields?.expiresAt)
    .forEach(write => expiringCollections.add(write.update.name.split('/').at(-2)));
});

afterEach(() => {
  expect({
    missingIndexes: listMissingIndexes(queries.splice(0)),
    missingExpiryPolicies: [...expiringCollections].filter(name => !hasExpiryPolicy(name)),
  }).toEqual({ missingIndexes: [], missingExpiryPolicies: [] });
});
