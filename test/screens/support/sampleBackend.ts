// A child process that seeds the sample data and answers the screen tests, because server code
// cannot load in React Native's Jest environment.
import { mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { seedSampleData } from '../../../dev/sample/seedSampleData';
import { createServerContext } from '../../../dev/serverContext';
import { executeOperation } from '../../../functions/src/executeOperation';

const methods = {
  seedSampleData,

  callOperation: (userId, operation, input) =>
    executeOperation(
      createServerContext(),
      { userId, email: null, phone: null, signedInAt: 0 },
      { operation, input },
    ),

  async readSource({ collectionPath, documentId, filters = [], order, limit = 10_000 }) {
    const collection = createServerContext().db.collection(collectionPath);
    const filtered = filters.reduce(
      (query, filter) => query.where(...filter),
      collection.limit(limit),
    );
    const snapshots = documentId
      ? [await collection.doc(documentId).get()]
      : (await (order ? filtered.orderBy(...order) : filtered).get()).docs;
    return snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => ({
        ...mapValues(snapshot.data(), value =>
          value instanceof Timestamp ? value.toMillis() : value,
        ),
        id: snapshot.id,
      }));
  },
};

process.on('message', ({ requestId, method, parameters }) => {
  methods[method](...parameters).then(
    result => process.send({ requestId, result }),
    error => process.send({ requestId, error }),
  );
});
