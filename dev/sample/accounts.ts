import { createServerContext } from '../serverContext';
import type { Caller, ServerContext } from '../../functions/src/core/context';
import { executeOperation } from '../../functions/src/executeOperation';
import { createId } from '../../src/domain/ids';
import type { OperationInput, OperationName, OperationOutput } from '../../src/domain/operations';

export const SAMPLE_PASSWORD = 'haiho-dev-2027';

export type Account = {
  id: string;
  email: string;
  username: string;
  displayName: string;
  caller: Caller;
  /** Runs an operation in this process. `overrides` can set the time or the services. */
  call<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    overrides?: Partial<ServerContext>,
  ): Promise<OperationOutput<Name>>;
};

type AccountOptions = {
  id?: string;
  displayName?: string;
  username?: string;
  birthDate?: string;
  isModerator?: boolean;
};

/** Creates a registered user on the emulators, for sample data and tests. */
export async function createAccount({
  id = createId(),
  displayName = 'Nguyễn Minh Quân',
  username = id.toLowerCase(),
  birthDate = '1996-04-12',
  isModerator = false,
}: AccountOptions = {}): Promise<Account> {
  const { auth } = createServerContext();
  const email = `${username}@haiho.example`;
  await auth.createUser({ uid: id, email, password: SAMPLE_PASSWORD });
  if (isModerator) {
    await auth.setCustomUserClaims(id, { moderator: true });
  }
  const caller: Caller = { userId: id, email, phone: null, signedInAt: Date.now() };
  const call = ((operation, input, overrides) =>
    executeOperation(createServerContext(overrides), caller, {
      operation,
      input,
    })) as Account['call'];

  await call('account.register', {
    displayName,
    username,
    birthDate,
    hasAcceptedTerms: true,
    language: 'vi',
  });
  return { id, email, username, displayName, caller, call };
}
