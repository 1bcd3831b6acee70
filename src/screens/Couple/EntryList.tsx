import { useNavigation } from '@react-navigation/native';
import { isEqual, orderBy } from 'es-toolkit';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEntriesSource } from '../../api/coupleSources';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconCard } from '../../components/IconCard';
import { LiveList } from '../../components/LiveList';
import { useSession } from '../../context/SessionContext';
import type { EntryKind, Space, SpaceEntry } from '../../domain/couple/space';
import type { Ceremony } from '../../domain/project/collections';
import { isCouple } from '../../domain/project/permissions';
import { formatLongDate } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';
import { useAppSelector } from '../../store/hooks';
import { useProjects } from '../../store/projectHooks';
import { selectEntities } from '../../store/projectSelectors';
import { useLiveItems } from '../../sync/useLiveItems';
import { EntryCard } from './EntryCard';

type TimelineCeremony = Ceremony & { projectId: string };

const KIND_ICONS = { memory: CalendarHeart, idea: Lightbulb, plan: ListChecks };

export function EntryList({
  space,
  kind,
  header,
}: {
  space: Space;
  kind: EntryKind;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const entries = useLiveItems(getEntriesSource(space.id));
  const ownProjects = useProjects().filter(project => isCouple(project.members[userId]));
  const ceremonies = useAppSelector(
    state =>
      ownProjects.flatMap(({ id: projectId }) =>
        selectEntities(state, projectId, 'ceremonies').map(ceremony => ({
          ...ceremony,
          projectId,
        })),
      ),
    isEqual,
  );

  const hasOnlyCeremonies =
    kind === 'memory' && ceremonies.length > 0 && entries.data?.every(entry => entry.kind !== kind);
  const emptyState = (
    <EmptyState
      icon={KIND_ICONS[kind]}
      title={t('spaceEmpty.title')}
      message={t(`spaceEmpty.${kind}`)}
    />
  );

  return (
    <>
      <LiveList
        loadable={{ ...entries, data: entries.data && listItems(kind, entries.data, ceremonies) }}
        header={header}
        hasGaps
        empty={emptyState}
        ListFooterComponent={hasOnlyCeremonies ? emptyState : null}
        renderItem={item =>
          'projectId' in item ? (
            <CeremonyCard ceremony={item} />
          ) : (
            <EntryCard key={item.id} entry={item} space={space} projects={ownProjects} />
          )
        }
      />
      <FloatingButton
        label={t(`spaceAdd.${kind}`)}
        onPress={() => navigation.navigate('SpaceEntry', { kind })}
      />
    </>
  );
}

function listItems(
  kind: EntryKind,
  allEntries: SpaceEntry[],
  ceremonies: TimelineCeremony[],
): (SpaceEntry | TimelineCeremony)[] {
  const entries = allEntries.filter(entry => entry.kind === kind);
  switch (kind) {
    case 'memory':
      return orderBy([...entries, ...ceremonies], ['date', 'createdAt'], ['desc']);
    case 'idea':
      return orderBy(entries, ['createdAt'], ['desc']);
    case 'plan':
      return orderBy(entries, ['isDone', entry => entry.date === null, 'date'], ['asc']);
  }
}

function CeremonyCard({
  ceremony: { projectId, title, date, time, venueName },
}: {
  ceremony: TimelineCeremony;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <IconCard
      icon={CalendarHeart}
      title={title}
      subtitle={joinDetails(formatLongDate(date), time, venueName)}
      onPress={() => navigation.navigate('Ceremonies', { projectId })}
    />
  );
}
