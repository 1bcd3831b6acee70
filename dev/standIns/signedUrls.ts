import { createHmac } from 'node:crypto';

/** The stand-in listens on the loopback interface only, so its key need not be secret. */
const SIGNING_KEY = 'hai-ho-development';

export type Grant = {
  action: 'upload' | 'download';
  objectId: string;
  expiresAt: number;
  mimeType?: string;
  maxBytes?: number;
};

export function createSignedUrl(origin: string, grant: Grant): string {
  const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
  return `${origin}/media/${payload}.${signPayload(payload)}`;
}

/** Returns null when the token is forged, expired or for another action. */
export function verifyGrant(token: string, action: Grant['action']): Grant | null {
  const [payload = '', signature] = token.split('.');
  if (signature !== signPayload(payload)) {
    return null;
  }
  const grant: Grant = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return grant.action === action && grant.expiresAt > Date.now() ? grant : null;
}

function signPayload(payload: string): string {
  return createHmac('sha256', SIGNING_KEY).update(payload).digest('base64url');
}
