import { existsSync, mkdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import express, { type Router } from 'express';
import { MEDIA_LIMITS } from '../../src/domain/media/media';
import type { StoredObject } from '../../src/services/MediaStore';
import { verifyGrant } from './signedUrls';

/** A signed-URL object store on disk. */
export function createMediaRouter(directory: string): Router {
  mkdirSync(directory, { recursive: true });
  const getBodyPath = (objectId: string): string =>
    resolve(directory, `${encodeURIComponent(objectId)}.bin`);
  const getInfoPath = (objectId: string): string => `${getBodyPath(objectId)}.json`;
  const readInfo = async (objectId: string): Promise<StoredObject | null> =>
    existsSync(getInfoPath(objectId))
      ? JSON.parse(await readFile(getInfoPath(objectId), 'utf8'))
      : null;

  const router = express.Router();

  router.get('/objects/:objectId', async (request, response) => {
    response.json(await readInfo(request.params.objectId));
  });

  router.delete('/objects/:objectId', async ({ params: { objectId } }, response) => {
    await Promise.all([
      rm(getInfoPath(objectId), { force: true }),
      rm(getBodyPath(objectId), { force: true }),
    ]);
    response.json(null);
  });

  router.put(
    '/:token',
    express.raw({ type: () => true, limit: MEDIA_LIMITS.maxBytes.video }),
    async (request, response) => {
      const grant = verifyGrant(request.params.token, 'upload');
      const body: Buffer = request.body ?? Buffer.alloc(0);
      if (!grant || grant.mimeType !== request.get('content-type')) {
        return response.sendStatus(403);
      }
      if (body.length > Number(grant.maxBytes)) {
        return response.sendStatus(413);
      }
      if (await readInfo(grant.objectId)) {
        return response.sendStatus(412);
      }
      await writeFile(getBodyPath(grant.objectId), body);
      await writeFile(
        getInfoPath(grant.objectId),
        JSON.stringify({ byteSize: body.length, mimeType: grant.mimeType }),
      );
      return response.sendStatus(200);
    },
  );

  router.get('/:token', async (request, response) => {
    const grant = verifyGrant(request.params.token, 'download');
    const info = grant && (await readInfo(grant.objectId));
    if (!grant || !info) {
      return response.sendStatus(404);
    }
    return response
      .type(info.mimeType)
      .sendFile(getBodyPath(grant.objectId), { dotfiles: 'allow', maxAge: '1h' });
  });

  return router;
}
