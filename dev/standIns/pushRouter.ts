import express, { type Router } from 'express';
import { createId } from '../../src/domain/ids';
import type { PushMessage } from '../../src/services/PushService';

/** A push provider whose devices poll for their messages. */
export function createPushRouter(): Router {
  const queuesByToken = new Map<string, PushMessage[]>();
  const router = express.Router();

  router.post('/tokens', (_request, response) => {
    const token = createId();
    queuesByToken.set(token, []);
    response.json(token);
  });

  router.post('/messages', express.json(), (request, response) => {
    const { tokens, message }: { tokens: string[]; message: PushMessage } = request.body;
    tokens.forEach(token => queuesByToken.get(token)?.push(message));
    response.json({ invalidTokens: tokens.filter(token => !queuesByToken.has(token)) });
  });

  router.post('/tokens/:token/poll', (request, response) => {
    response.json(queuesByToken.get(request.params.token)?.splice(0) ?? []);
  });

  return router;
}
