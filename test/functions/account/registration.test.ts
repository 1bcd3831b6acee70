import { createAccount } from '../../../dev/sample/accounts';
import { createServerContext } from '../../../dev/serverContext';
import { getUser } from '../../../functions/src/account/users';

const MINOR_BIRTH_DATE = `${new Date().getFullYear() - 15}-06-01`;

async function getBirthDate(account) {
  return (await getUser(createServerContext(), account.id)).birthDate;
}

function registerAgain(account, fields) {
  return account.call('account.register', {
    displayName: 'An',
    username: account.username,
    birthDate: '1990-01-01',
    hasAcceptedTerms: true,
    language: 'vi',
    ...fields,
  });
}

test('a username is unique whatever its case', async () => {
  await createAccount({ username: 'thuha' });
  const newcomer = await createAccount();
  await createServerContext().db.doc(`users/${newcomer.id}`).delete();

  await expect(registerAgain(newcomer, { username: ' @ThuHa' })).rejects.toThrow('usernameTaken');
});

test('registering again does not change the birth date', async () => {
  const minor = await createAccount({ birthDate: MINOR_BIRTH_DATE });

  await registerAgain(minor, {});

  expect(await getBirthDate(minor)).toBe(MINOR_BIRTH_DATE);
});

test('a minor cannot correct their birth date to an earlier one', async () => {
  const minor = await createAccount({ birthDate: MINOR_BIRTH_DATE });

  await expect(minor.call('account.correctBirthDate', { birthDate: '1990-01-01' })).rejects.toThrow(
    'birthDateLocked',
  );
});

test('an adult can correct their birth date', async () => {
  const adult = await createAccount();

  await adult.call('account.correctBirthDate', { birthDate: '1990-01-01' });

  expect(await getBirthDate(adult)).toBe('1990-01-01');
});

test('a birth date in the future is refused', async () => {
  await expect(createAccount({ birthDate: '2099-01-01' })).rejects.toThrow('invalidBirthDate');
});
