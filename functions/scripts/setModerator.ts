// Usage: npm run moderator -- --project <id> [--revoke] <username>
// It uses Application Default Credentials, or the emulators when their host variables are set.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { usernameSchema } from '../../src/domain/account/user';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { project: { type: 'string' }, revoke: { type: 'boolean' } },
});
const username = usernameSchema.safeParse(positionals[0]).data;
if (!values.project || !username) {
  exitWithError('Usage: npm run moderator -- --project <id> [--revoke] <username>');
}

const app = initializeApp({ projectId: values.project });
const userId: string | undefined = (await getFirestore(app).doc(`usernames/${username}`).get()).get(
  'userId',
);
if (!userId) {
  exitWithError(`Project ${values.project} has no user with the username "${username}"`);
}
await getAuth(app).setCustomUserClaims(userId, values.revoke ? null : { moderator: true });
console.log(
  values.revoke
    ? `Revoked the moderator role of ${username}`
    : `Granted the moderator role to ${username}`,
);
