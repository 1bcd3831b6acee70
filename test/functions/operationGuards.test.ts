import { createAccount } from '../../dev/sample/accounts';
import { createServerContext } from '../../dev/serverContext';
import { executeOperation } from '../../functions/src/executeOperation';
import { getOperationDefinition, OPERATION_NAMES } from '../../src/domain/operations';

let member, moderator, suspended;

beforeAll(async () => {
  [member, moderator, suspended] = await Promise.all([
    createAccount(),
    createAccount({ isModerator: true }),
    createAccount({ isModerator: true }),
  ]);
  await createServerContext().db.doc(`users/${suspended.id}`).update({ status: 'suspended' });
});

describe.each(OPERATION_NAMES.filter(name => name !== 'push.deleteToken'))('%s', operation => {
  test('refuses a signed-out caller', async () => {
    await expect(
      executeOperation(createServerContext(), null, { operation, input: {} }),
    ).rejects.toThrow('unauthenticated');
  });

  test('refuses a suspended caller', async () => {
    await expect(suspended.call(operation, {})).rejects.toThrow('accountSuspended');
  });

  test('refuses malformed input', async () => {
    await expect(moderator.call(operation, ['not', 'an', 'object'])).rejects.toThrow(
      'invalidInput',
    );
  });
});

test.each(OPERATION_NAMES.filter(name => name.startsWith('moderation.')))(
  '%s refuses a caller without the moderator role',
  async operation => {
    await expect(member.call(operation, {})).rejects.toThrow('forbidden');
  },
);

test('an unknown operation is refused', async () => {
  await expect(member.call('constructor', {})).rejects.toThrow('invalidInput');
});

test('every invalidated name is an operation or a prefix of one', () => {
  const knownNames = ['*', ...OPERATION_NAMES.flatMap(name => [name, name.split('.')[0]])];
  const invalidatedNames = OPERATION_NAMES.flatMap(
    name => getOperationDefinition(name).invalidates ?? [],
  );

  expect(invalidatedNames.filter(name => !knownNames.includes(name))).toEqual([]);
});
