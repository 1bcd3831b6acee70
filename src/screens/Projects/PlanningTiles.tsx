import { useNavigation } from '@react-navigation/native';
import { sum, sumBy } from 'es-toolkit';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBudgetTotals } from '../../domain/planning/budget';
import { getRsvpTotals } from '../../domain/planning/guestList';
import { countUnseatedPeople } from '../../domain/planning/seatingPlan';
import { countDoneTasks, isTaskOverdue } from '../../domain/planning/tasks';
import { formatShortDate, formatShortVnd } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';
import { useCeremonies, useEntities, useProject } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';
import { ToolTile, type TileProps } from './ToolTile';

export function TasksTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const tasks = useEntities(projectId, 'tasks');
  const overdueCount = tasks.filter(task => isTaskOverdue(task, today)).length;
  const usualCaption = t(tasks.length > 0 ? 'projectHome.tasksDone' : 'projectHome.startChecklist');
  return (
    <ToolTile
      icon={ListChecks}
      title={t('tasks.title')}
      figure={`${countDoneTasks(tasks)}/${tasks.length}`}
      caption={
        overdueCount > 0 ? t('projectHome.tasksOverdue', { count: overdueCount }) : usualCaption
      }
      needsAttention={overdueCount > 0}
      onPress={() => navigation.navigate('Tasks', { projectId })}
    />
  );
}

export function CeremoniesTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const ceremonies = useCeremonies(projectId);
  const next = ceremonies.find(({ date }) => date >= today) ?? ceremonies.at(-1);
  return (
    <ToolTile
      icon={CalendarHeart}
      title={t('ceremonies.title')}
      figure={t('projectHome.ceremonyCount', { count: ceremonies.length })}
      caption={joinDetails(next?.title, next && formatShortDate(next.date))}
      onPress={() => navigation.navigate('Ceremonies', { projectId })}
    />
  );
}

export function GuestsTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = getRsvpTotals(useEntities(projectId, 'guests'), useCeremonies(projectId));
  const invitedCount = sum(Object.values(totals));
  return (
    <ToolTile
      icon={Users}
      title={t('guests.title')}
      figure={`${totals.yes}/${invitedCount}`}
      caption={t(invitedCount > 0 ? 'projectHome.peopleAccepted' : 'projectHome.startGuests')}
      onPress={() => navigation.navigate('Guests', { projectId })}
    />
  );
}

export function SeatingTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guests = useEntities(projectId, 'guests');
  const tables = useEntities(projectId, 'tables');
  const seatedCeremonies = useCeremonies(projectId).filter(
    ({ id, type }) => type === 'reception' || tables.some(table => table.ceremonyId === id),
  );
  const unseatedCount = sumBy(seatedCeremonies, ({ id }) => countUnseatedPeople(guests, id));
  const settledCaption = t(
    guests.length > 0 ? 'projectHome.allSeated' : 'projectHome.startSeating',
  );
  return (
    <ToolTile
      icon={Armchair}
      title={t('seating.title')}
      figure={t('projectHome.tableCount', { count: tables.length })}
      caption={
        unseatedCount > 0
          ? t('projectHome.peopleUnseated', { count: unseatedCount })
          : settledCaption
      }
      onPress={() => navigation.navigate('Seating', { projectId })}
    />
  );
}

export function BudgetTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useEntities(projectId, 'budgetItems');
  const { remaining, estimated } = getBudgetTotals(items, useEntities(projectId, 'payments'));
  return (
    <ToolTile
      icon={Wallet}
      title={t('budget.title')}
      figure={formatShortVnd(remaining)}
      caption={
        items.length > 0
          ? t('projectHome.budgetRemaining', { amount: formatShortVnd(estimated) })
          : t('projectHome.startBudget')
      }
      needsAttention={remaining < 0}
      onPress={() => navigation.navigate('Budget', { projectId })}
    />
  );
}

export function MembersTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberCount = useProject(projectId)?.memberIds.length ?? 0;
  return (
    <ToolTile
      icon={HeartHandshake}
      title={t('projectMembers.title')}
      figure={t('common.people', { count: memberCount })}
      caption={t(memberCount > 1 ? 'projectHome.planTogether' : 'projectHome.startMembers')}
      onPress={() => navigation.navigate('Members', { projectId })}
    />
  );
}
