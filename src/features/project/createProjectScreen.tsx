import type { FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import { COLLECTIONS, SUBCOLLECTION_NAMES, type Project } from '../../domain/project/collections';
import { canRead, type PermissionScope } from '../../domain/project/permissions';
import type { Member } from '../../domain/project/project';
import type { AppParams, ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { useConnectionError, useMember, useProject } from '../../store/projectHooks';

type ProjectRouteName = {
  [Name in keyof AppParams]: AppParams[Name] extends { projectId: string } ? Name : never;
}[keyof AppParams];

export type ProjectScreenProps<Name extends ProjectRouteName> = ScreenProps<Name> & {
  project: Project;
  member: Member;
};

/**
 * Wraps a screen whose route has a `projectId`. It renders once the project's data is loaded and
 * `hasPermission` holds for `scope`, so a failed load never looks like an empty list.
 */
export function createProjectScreen<Name extends ProjectRouteName>(
  Content: FunctionComponent<ProjectScreenProps<Name>>,
  scope: PermissionScope = 'planning',
  hasPermission: typeof canRead = canRead,
): FunctionComponent<ScreenProps<Name>> {
  return function ProjectScreen(props: ScreenProps<Name>): ReactElement {
    const { t } = useTranslation();
    const { projectId } = props.route.params as { projectId: string };
    const project = useProject(projectId);
    const member = useMember(projectId);
    const connectionError = useConnectionError();
    const isLoaded = useAppSelector(
      ({ projects }) =>
        projects.isListLoaded &&
        SUBCOLLECTION_NAMES.filter(name => canRead(member, COLLECTIONS[name].scope)).every(
          name => typeof projects.byId[projectId]?.[name]?.cursor === 'number',
        ),
    );

    if (isLoaded && project && member && hasPermission(member, scope)) {
      return <Content {...props} project={project} member={member} />;
    }
    const code = canRead(member, scope) ? 'forbidden' : 'notFound';
    const error = isLoaded ? ({ code, params: {} } as const) : connectionError;
    return (
      <Screen title={project?.title ?? t('tabs.wedding')}>
        {error ? <ErrorState error={error} /> : <LoadingState />}
      </Screen>
    );
  };
}
