import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts its children after the first frame, so that a long screen opens sooner. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
