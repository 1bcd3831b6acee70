import type { User } from '../domain/account/user';
import type { Session } from '../sync/createSession';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** The signed-in user's own document, live. Available once they have registered. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');
