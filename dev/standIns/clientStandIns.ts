import { noop } from 'es-toolkit';
import type { MediaStore } from '../../src/services/MediaStore';
import type { PushMessage, PushService } from '../../src/services/PushService';

const POLL_INTERVAL_MS = 3_000;

export function createLocalMediaStore(origin: string): MediaStore {
  const activeRequests = new Map<string, XMLHttpRequest>();

  return {
    async upload({ uri, ticket }, onProgress) {
      const body = await (await fetch(uri)).blob();
      const request = new XMLHttpRequest();
      activeRequests.set(ticket.objectId, request);
      await new Promise(resolve => {
        request.open('PUT', ticket.url);
        Object.entries(ticket.headers).forEach(([name, value]) =>
          request.setRequestHeader(name, value),
        );
        request.upload.onprogress = event => onProgress(event.loaded / event.total);
        request.onloadend = resolve;
        request.send(body);
      });
      activeRequests.delete(ticket.objectId);
      if (request.status !== 200) {
        throw new Error(`Upload of ${ticket.objectId} ended with status ${request.status}`);
      }
      return { id: ticket.objectId, url: ticket.url };
    },

    async remove(id) {
      activeRequests.get(id)?.abort();
      await fetch(`${origin}/media/objects/${id}`, { method: 'DELETE' });
    },
  };
}

export function createLocalPushService(origin: string): PushService {
  let token: string | undefined;

  async function postRequest<Result>(path: string): Promise<Result> {
    return (await fetch(`${origin}/push${path}`, { method: 'POST' })).json();
  }

  return {
    async register() {
      token ??= await postRequest<string>('/tokens');
      return token;
    },

    onMessage(listener) {
      const timer = setInterval(() => {
        if (token) {
          postRequest<PushMessage[]>(`/tokens/${token}/poll`).then(
            messages => messages.forEach(message => listener(message)),
            noop,
          );
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
