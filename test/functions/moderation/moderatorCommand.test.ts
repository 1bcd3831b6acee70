import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createAccount } from '../../../dev/sample/accounts';
import { getRefusalCode } from '../../support/refusals';

function runCommand(...commandArguments) {
  const project = ['--project', process.env.HAIHO_PROJECT_ID];
  return promisify(execFile)('npm', ['run', 'moderator', '--', ...project, ...commandArguments], {
    env: process.env,
  });
}

test.each([
  ['grants', false, [], null],
  ['revokes', true, ['--revoke'], 'forbidden'],
])('the operator command %s the role', async (_description, isModerator, flags, expected) => {
  const account = await createAccount({ isModerator });

  await runCommand(...flags, account.username);

  expect(
    await getRefusalCode(account.call('moderation.listCases', { isOpen: true, cursor: null })),
  ).toBe(expected);
});
