import type { projectOperations } from '../../../src/domain/project/operations';
import type { ServerArea } from '../core/serverArea';
import { applyEdits } from './applyEdits';
import { createProject } from './createProject';

export const projectArea: ServerArea<typeof projectOperations> = {
  handlers: {
    'project.create': createProject,
    'project.applyEdits': applyEdits,
    'project.getServerTime': async ({ now }) => now,
  },
};
