import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { getOrigin, HOST, PROJECT_ID } from '../addresses';
import { appUrl, ports, siteUrl } from '../environment';
import { createInboxRouter, type InboxMessage } from './inboxRouter';
import { createMediaRouter } from './mediaRouter';
import { createPushRouter } from './pushRouter';

/** Serves the mail, SMS, push and media stand-ins. Resolves to a function that stops them. */
export async function startStandIns(mediaDirectory: string): Promise<() => void> {
  const server = express()
    .use(cors({ origin: [appUrl, siteUrl] }))
    .use('/inbox', createInboxRouter(listPasswordResetMail))
    .use('/push', createPushRouter())
    .use('/media', createMediaRouter(mediaDirectory))
    .listen(ports.standIns, HOST);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}

/** Firebase sends password resets itself; its emulator lists them instead. */
async function listPasswordResetMail(): Promise<InboxMessage[]> {
  const response = await fetch(
    `${getOrigin(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const { oobCodes }: { oobCodes: { email: string; oobLink: string }[] } = await response.json();
  return oobCodes.reverse().map(({ email, oobLink }) => ({
    channel: 'mail',
    to: email,
    subject: 'Password reset',
    text: `${oobLink}&newPassword=NEW_PASSWORD`,
  }));
}
