import { setTimeout as delay } from 'node:timers/promises';
import { createAccount } from '../../dev/sample/accounts';
import { createServerContext } from '../../dev/serverContext';
import { sendNotification } from '../../functions/src/notifications/sendNotification';
import { createClientApi } from '../support/clientApi';
import { expect, test } from './fixtures';

test('the phone that changed the password goes on getting pushes', async () => {
  const account = await createAccount();
  const api = await createClientApi(account);
  const token = `token-${account.id}`;
  const pushedTokens = [];
  const sendPush = async tokens => {
    pushedTokens.push(...tokens);
    return { invalidTokens: [] };
  };
  // Firebase stores the times of a sign-in and of a revocation in whole seconds.
  await delay(1_000);

  await api.changePassword('another-password');
  await api.callOperation('push.registerToken', { token });
  await sendNotification(createServerContext({ services: { push: { sendPush } } }), {
    recipientIds: [account.id],
    kind: 'wish',
    link: '/',
  });

  expect(pushedTokens).toEqual([token]);
});
