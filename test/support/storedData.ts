import { createServerContext } from '../../dev/serverContext';

export async function listStoredDocuments(collectionPath) {
  return (await createServerContext().db.collection(collectionPath).get()).docs.map(document =>
    document.data(),
  );
}

export async function listNotifications(account, kind) {
  return (await listStoredDocuments(`users/${account.id}/notifications`)).filter(
    notification => notification.kind === kind,
  );
}

export async function isObjectStored(objectId) {
  return (await createServerContext().services.media.getObjectInfo(objectId)) !== null;
}
