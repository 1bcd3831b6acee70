import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { formatTimeAgo } from '../../i18n/formatting';
import type { ScreenProps } from '../../navigation/types';
import { useOperationPages } from '../../store/useOperationQuery';
import { CaseBadges } from './CaseBadges';

const QUEUES = ['open', 'closed'] as const;

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('open');
  const cases = useOperationPages('moderation.listCases', { isOpen: queue === 'open' });

  return (
    <Screen title={t('moderation.title')}>
      <LoadableList
        loadable={cases}
        hasGaps
        header={
          <Segments
            options={QUEUES.map(value => ({ value, label: t(`moderation.${value}`) }))}
            value={queue}
            onChange={setQueue}
          />
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.emptyTitle')}
            message={t('moderation.emptyMessage')}
          />
        }
        renderItem={reportCase => (
          <Card onPress={() => navigation.navigate('ReportCase', { caseId: reportCase.id })}>
            <CaseBadges reportCase={reportCase} />
            {reportCase.excerpt ? <AppText numberOfLines={3}>{reportCase.excerpt}</AppText> : null}
            <AppText variant="small" color="secondary">
              {t('moderation.reportCount', { count: reportCase.openReportCount })} ·{' '}
              {formatTimeAgo(reportCase.openedAt)}
            </AppText>
          </Card>
        )}
      />
    </Screen>
  );
}
