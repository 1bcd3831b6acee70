import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { LoadableList } from '../../components/LoadableList';
import { LoadableView } from '../../components/LoadableView';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import type { OwnDatingProfile } from '../../domain/dating/dating';
import { SafetyWarning } from '../../features/dating/SafetyWarning';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { IntroductionCard } from './IntroductionCard';

export function ReceivedIntroductions({
  header,
  isEligible,
}: {
  header: ReactNode;
  isEligible: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const ownProfile = useOperationQuery('dating.getOwnProfile', {});
  const introductions = useOperationQuery('introduction.listReceived', {});

  return (
    <LoadableView loadable={ownProfile}>
      {profile => (
        <LoadableList
          loadable={introductions}
          hasGaps
          header={
            <>
              {header}
              <ProfileControls profile={profile} isEligible={isEligible} />
            </>
          }
          renderItem={introduction => (
            <IntroductionCard key={introduction.id} introduction={introduction} />
          )}
          empty={
            profile.isEnabled ? (
              <EmptyState
                icon={Inbox}
                title={t('dating.inboxEmptyTitle')}
                message={t('dating.inboxEmptyMessage')}
              />
            ) : (
              <EmptyState
                icon={HeartHandshake}
                title={t('dating.offTitle')}
                message={t('dating.offMessage')}
              />
            )
          }
        />
      )}
    </LoadableView>
  );
}

function ProfileControls({
  profile,
  isEligible,
}: {
  profile: OwnDatingProfile;
  isEligible: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const isOn = profile.isEnabled && isEligible;
  const lacksIntroducers =
    profile.audience === 'introducersOnly' && profile.introducerIds.length === 0;
  const openEditor = (): void => navigation.navigate('DatingProfile');

  return (
    <>
      <Column gap="none">
        <SwitchRow
          title={t('dating.toggle')}
          subtitle={isEligible && t('dating.toggleHint')}
          value={isOn}
          isDisabled={!isEligible}
          onChange={isEnabled => callOperation('dating.setEnabled', { isEnabled })}
        />
        {isEligible && (
          <ListRow
            title={t('dating.profile')}
            subtitle={t('dating.visibleTo', { audience: t(`audience.${profile.audience}`) })}
            onPress={openEditor}
          />
        )}
      </Column>
      {!isEligible && <Notice message={t('errors.adultsOnly')} />}
      {profile.isHidden && <Notice tone="danger" message={t('dating.hiddenByModerator')} />}
      {isOn && lacksIntroducers && (
        <Notice
          message={t('dating.noIntroducers')}
          action={{ label: t('common.choose'), onPress: openEditor }}
        />
      )}
      {isOn && <SafetyWarning />}
    </>
  );
}
