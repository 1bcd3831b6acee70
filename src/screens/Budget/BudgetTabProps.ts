import type { ReactElement } from 'react';

/** A tab renders `header`, which holds the tab bar, at the top of its own list. */
export type BudgetTabProps = { projectId: string; header: ReactElement; isEditable: boolean };
