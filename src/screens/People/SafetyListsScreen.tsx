import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMarkersSource } from '../../api/accountSources';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useSession } from '../../context/SessionContext';
import { getTargetKey } from '../../domain/markers';
import { useSafetyCommands } from '../../features/safety/useSafetyCommands';
import { useLiveItems } from '../../sync/useLiveItems';
import { useBlockedTargets } from './useBlockedTargets';

const LISTS = ['blocked', 'muted', 'hidden'] as const;

export function SafetyListsScreen(): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('blocked');
  const header = (
    <Segments
      options={LISTS.map(value => ({ value, label: t(`safety.${value}`) }))}
      value={list}
      onChange={setList}
    />
  );
  return (
    <Screen title={t('safety.listsTitle')}>
      {list === 'blocked' ? (
        <BlockedList header={header} />
      ) : (
        <MarkedTargetList list={list} header={header} />
      )}
    </Screen>
  );
}

function BlockedList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { setBlocked } = useSafetyCommands();
  const blockedTargets = useBlockedTargets();
  return (
    <LoadableList
      loadable={blockedTargets}
      header={header}
      renderItem={target => (
        <ListRow
          title={target.displayName}
          subtitle={
            target.channelType ? t(`moderationTarget.${target.channelType}`) : `@${target.username}`
          }
          actions={
            <Button
              key={target.id}
              variant="secondary"
              isCompact
              label={t('safety.unblock')}
              onPress={() => setBlocked(target, false)}
            />
          }
        />
      )}
      empty={
        <EmptyState icon={Ban} title={t('safety.blockedEmpty')} message={t('safety.blockedHelp')} />
      }
    />
  );
}

function MarkedTargetList({
  list,
  header,
}: {
  list: 'muted' | 'hidden';
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { setHidden, setMuted } = useSafetyCommands();
  const markers = useLiveItems(getMarkersSource(userId, list));
  const { icon, undoLabel, setMarked } = {
    muted: { icon: VolumeOff, undoLabel: t('safety.unmute'), setMarked: setMuted },
    hidden: { icon: EyeOff, undoLabel: t('safety.unhide'), setMarked: setHidden },
  }[list];

  return (
    <LoadableList
      loadable={{
        ...markers,
        data: markers.data?.map(marker => ({ ...marker, id: getTargetKey(marker) })),
      }}
      header={header}
      renderItem={marker => (
        <ListRow
          title={marker.label}
          subtitle={
            marker.targetType === 'package' ? undefined : t(`moderationTarget.${marker.targetType}`)
          }
          actions={
            <Button
              key={marker.id}
              variant="secondary"
              isCompact
              label={undoLabel}
              onPress={() => setMarked(marker, false)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon={icon}
          title={t(`safety.${list}Empty`)}
          message={t(`safety.${list}Help`)}
        />
      }
    />
  );
}
