import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { ServerContext } from '../core/context';

/** Serves everything under `/i/`. */
export async function handleInvitationRequest(
  _context: ServerContext,
  _request: Request,
  response: Response,
): Promise<void> {
  response.sendStatus(404);
}
