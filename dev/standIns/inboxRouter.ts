import express, { type Router } from 'express';
import { html } from 'hono/html';

export type InboxMessage = { channel: 'mail' | 'sms'; to: string; subject?: string; text: string };

/** Collects outgoing mail and SMS and shows them on a page, newest first. */
export function createInboxRouter(listAuthMail: () => Promise<InboxMessage[]>): Router {
  const messages: InboxMessage[] = [];
  const listMessages = async (): Promise<InboxMessage[]> => [
    ...messages,
    ...(await listAuthMail()),
  ];
  const router = express.Router();

  router.post('/messages', express.json(), (request, response) => {
    messages.unshift(request.body);
    response.json(null);
  });

  router.get('/messages', async (request, response) => {
    response.json((await listMessages()).filter(message => message.to === request.query.to));
  });

  router.get('/', async (_request, response) => {
    const articles = (await listMessages()).map(
      ({ channel, to, subject, text }) =>
        html`<article>
          <small>${channel} to ${to}</small>
          <h3>${subject}</h3>
          <p>${text}</p>
        </article>`,
    );
    const page = await html`<!doctype html>
      <meta charset="utf-8" />
      <meta http-equiv="refresh" content="10" />
      <title>Hai Họ dev inbox</title>
      <style>
        body {
          font-family: system-ui;
          max-width: 40rem;
          margin: 2rem auto;
        }
        article {
          border-top: 1px solid #ddd;
          padding: 1rem 0;
        }
        p {
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      </style>
      <h1>Dev inbox</h1>
      ${articles.length > 0 ? articles : 'No mail or SMS has been sent yet.'}`;
    response.send(page.toString());
  });

  return router;
}
