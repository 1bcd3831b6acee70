import { z } from 'zod';
import { registrationSchema } from '../../src/domain/account/operations';
import { AppError } from '../../src/domain/errors';
import { pushTokenSchema } from '../../src/domain/notifications/operations';
import { getOperationDefinition, OPERATION_NAMES } from '../../src/domain/operations';
import { registerUser } from './account/registration';
import { getUser } from './account/users';
import { areaHandlers } from './areas';
import type { Caller, OperationContext, ServerContext } from './core/context';
import { parseInput } from './core/parseInput';
import { lifecycleArea } from './lifecycle';
import { moderationArea } from './moderation';
import { deletePushToken } from './notifications/push';

type UntypedHandler = (context: OperationContext, input: unknown) => Promise<unknown>;

const requestSchema = z.object({ operation: z.enum(OPERATION_NAMES), input: z.unknown() });
const handlers = { ...areaHandlers, ...moderationArea.handlers, ...lifecycleArea.handlers };

/** The body of the `api` callable: checks the caller and the input, then routes to the handler. */
export async function executeOperation(
  context: ServerContext,
  caller: Caller | null,
  request: unknown,
): Promise<unknown> {
  const { operation, input } = parseInput(requestSchema, request);
  if (operation === 'push.deleteToken') {
    return deletePushToken(context, parseInput(pushTokenSchema, input));
  }
  if (!caller) {
    throw new AppError('unauthenticated');
  }
  const user = await getUser(context, caller.userId);
  if (user && user.status !== 'active') {
    throw new AppError('accountSuspended');
  }
  if (operation === 'account.register') {
    return registerUser(context, caller.userId, parseInput(registrationSchema, input));
  }
  if (!user) {
    throw new AppError('unauthenticated');
  }
  const definition = getOperationDefinition(operation);
  if (definition.requiresModerator && !(await isModerator(context, user.id))) {
    throw new AppError('forbidden');
  }
  const handleOperation = handlers[operation] as UntypedHandler;
  const output = await handleOperation(
    { ...context, caller, user },
    parseInput(definition.input, input),
  );

  // Parsing drops fields that the contract does not name, so a handler cannot leak them.
  return definition.output.parse(output);
}

/** Reads the account instead of the ID token, so that revoking the role takes effect at once. */
async function isModerator({ auth }: ServerContext, userId: string): Promise<boolean> {
  return (await auth.getUser(userId)).customClaims?.moderator === true;
}
