import type { ReactNode } from 'react';
import type { Gift } from '../../domain/project/collections';

export type LedgerTabProps = { projectId: string; gifts: readonly Gift[]; header: ReactNode };
