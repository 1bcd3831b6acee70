import type { FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSpacesSource } from '../../api/coupleSources';
import { LoadableScreen } from '../../components/LoadableScreen';
import { useSession } from '../../context/SessionContext';
import type { Space } from '../../domain/couple/space';
import { createLockedScreen } from '../../features/lock/LockGate';
import type { AppParams, ScreenProps } from '../../navigation/types';
import { useLiveItems } from '../../sync/useLiveItems';
import { SpaceInvitationScreen } from './SpaceInvitationScreen';

export type SpaceScreenProps<Name extends keyof AppParams> = ScreenProps<Name> & { space: Space };

/** Puts a screen behind the lock and gives it the user's space. Without one, it offers to start one. */
export function createSpaceScreen<Name extends keyof AppParams>(
  Content: FunctionComponent<SpaceScreenProps<Name>>,
): FunctionComponent<ScreenProps<Name>> {
  function SpaceRoute(props: ScreenProps<Name>): ReactElement {
    const { t } = useTranslation();
    const spaces = useLiveItems(getSpacesSource(useSession().userId));
    return (
      <LoadableScreen title={t('space.title')} loadable={spaces}>
        {([space]) => (space ? <Content {...props} space={space} /> : <SpaceInvitationScreen />)}
      </LoadableScreen>
    );
  }
  return createLockedScreen(SpaceRoute, 'space.title');
}
