import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { compareKeys } from '../../domain/names';
import { isPaid } from '../../domain/planning/budget';
import { DueDateText } from '../../features/project/DueDateText';
import { formatShortVnd } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';
import { useEntities } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';

const MAX_ITEM_COUNT = 4;

/** The open tasks and unpaid payments that are due first. Without the money grant, there are no payments. */
export function DueNext({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  const taskItems = useEntities(projectId, 'tasks').flatMap(({ id, title, dueDate, status }) =>
    dueDate && status !== 'done'
      ? [
          {
            id,
            title,
            dueDate,
            icon: ListChecks,
            onPress: () => navigation.navigate('Tasks', { projectId, status }),
          },
        ]
      : [],
  );
  const paymentItems = useEntities(projectId, 'payments')
    .filter(payment => !isPaid(payment))
    .map(({ id, title, amount, dueDate, budgetItemId }) => ({
      id,
      title: joinDetails(title, formatShortVnd(amount)),
      dueDate,
      icon: BellRing,
      onPress: () => navigation.navigate('BudgetItem', { projectId, budgetItemId }),
    }));
  const items = [...paymentItems, ...taskItems]
    .sort((a, b) => compareKeys(a.dueDate, b.dueDate))
    .slice(0, MAX_ITEM_COUNT);

  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('projectHome.dueNext')}>
      {items.map(({ id, title, dueDate, icon, onPress }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={<DueDateText dueDate={dueDate} today={today} />}
          leading={<Avatar icon={icon} />}
          onPress={onPress}
        />
      ))}
    </Section>
  );
}
