import { createContext } from 'react';
import { createRequiredContext } from './createRequiredContext';

type Lock = {
  isLocked: boolean;
  /** Prompts, and resolves to false when the user cancels. Rejects when the system prompt fails. */
  unlockApp(): Promise<boolean>;
};

export const [LockContext, useLock] = createRequiredContext<Lock>('LockContext');

/** True inside locked content. Modals read it, because hiding their parent view does not hide them. */
export const IsConcealedContext = createContext(false);
