import { compact, uniq } from 'es-toolkit';
import type { Handler } from '../core/serverArea';
import { getMediaRecords } from './deletion';
import type { MediaRecord } from './mediaRecord';
import { getMediaViews } from './views';

/** Owner paths that every member of the root document may see, as in `firestore.rules`. */
const MEMBER_VISIBLE_PATH = /^(projects\/[^/]+(?=\/cover$)|conversations\/[^/]+|spaces\/[^/]+)/;

export const getVisibleViews: Handler<'media.getViews'> = async (context, { mediaIds }) => {
  const { db, user } = context;
  const records = await getMediaRecords(context, mediaIds);
  const roots = await Promise.all(
    uniq(compact(records.map(getRootPath))).map(path => db.doc(path).get()),
  );
  const memberPaths = roots
    .filter(root => root.get('memberIds')?.includes(user.id))
    .map(root => root.ref.path);

  const isVisible = (record: MediaRecord): boolean =>
    record.uploaderId === user.id || memberPaths.includes(getRootPath(record));
  return getMediaViews(
    context,
    records.filter(record => record.status === 'ready' && isVisible(record)),
  );
};

function getRootPath({ ownerPath }: MediaRecord): string {
  return ownerPath?.match(MEMBER_VISIBLE_PATH)?.[0] ?? '';
}
