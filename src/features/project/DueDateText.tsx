import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { formatShortDate } from '../../i18n/formatting';
import { describeDueDate } from '../../i18n/planning/labels';

/** "20/11, còn 3 ngày" inside a row's subtitle, in red once it has passed. */
export function DueDateText({ dueDate, today }: { dueDate: string; today: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="small" color={dueDate < today ? 'danger' : 'secondary'}>
      {formatShortDate(dueDate)}, {describeDueDate(dueDate, today, t)}
    </AppText>
  );
}
