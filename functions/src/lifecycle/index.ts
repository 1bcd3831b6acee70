import type { lifecycleOperations } from '../../../src/domain/lifecycle/operations';
import type { ServerArea } from '../core/serverArea';
import { deleteOwnAccount, resumeAccountDeletions } from './accountDeletion';
import { exportAccountData } from './accountExport';
import { deleteOwnProject, resumeProjectDeletions } from './projectDeletion';

/** Not listed in `areas.ts`, because it calls the hooks of the areas listed there. */
export const lifecycleArea: ServerArea<typeof lifecycleOperations> = {
  handlers: {
    'project.delete': deleteOwnProject,
    'account.exportData': exportAccountData,
    'account.delete': deleteOwnAccount,
  },
  hourlyJobs: [resumeProjectDeletions, resumeAccountDeletions],
};
