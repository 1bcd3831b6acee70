import { EditProjectScreen } from '../../screens/Projects/EditProjectScreen';
import { NewProjectScreen } from '../../screens/Projects/NewProjectScreen';
import { ProjectHomeScreen } from '../../screens/Projects/ProjectHomeScreen';
import { SyncStatusScreen } from '../../screens/Projects/SyncStatusScreen';
import type { RouteTable } from '../routeTable';

export type ProjectParams = {
  /** With `returnsToCaller`, it goes back after creating instead of opening the project. */
  NewProject: { returnsToCaller?: boolean } | undefined;
  ProjectHome: { projectId: string };
  EditProject: { projectId: string };
  SyncStatus: undefined;
};

export const projectRoutes: RouteTable<ProjectParams> = {
  NewProject: { path: 'new-project', component: NewProjectScreen },
  ProjectHome: { path: 'projects/:projectId', component: ProjectHomeScreen },
  EditProject: { path: 'projects/:projectId/edit', component: EditProjectScreen },
  SyncStatus: { path: 'sync', component: SyncStatusScreen },
};
