import type { ServerServices } from '../../functions/src/core/context';
import { createSignedUrl } from './signedUrls';

/** The four server-side services, backed by the stand-in server at `origin`. */
export function createServerStandIns(origin: string): Required<ServerServices> {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${origin}${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}`);
    }
    return response.json();
  }

  return {
    mail: {
      sendMail: message => sendRequest('POST', '/inbox/messages', { channel: 'mail', ...message }),
    },
    sms: {
      sendSms: message => sendRequest('POST', '/inbox/messages', { channel: 'sms', ...message }),
    },
    push: {
      sendPush: (tokens, message) => sendRequest('POST', '/push/messages', { tokens, message }),
    },
    media: {
      createUploadTicket: async request => ({
        objectId: request.objectId,
        url: createSignedUrl(origin, { action: 'upload', ...request }),
        headers: { 'content-type': request.mimeType },
      }),
      createDownloadUrl: async (objectId, expiresAt) =>
        createSignedUrl(origin, { action: 'download', objectId, expiresAt }),
      getObjectInfo: objectId => sendRequest('GET', `/media/objects/${objectId}`),
      deleteObject: objectId => sendRequest('DELETE', `/media/objects/${objectId}`),
    },
  };
}
