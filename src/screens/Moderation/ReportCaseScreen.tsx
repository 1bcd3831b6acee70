import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadableView } from '../../components/LoadableView';
import { MediaCollage } from '../../components/media/MediaCollage';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import type { CaseDetails } from '../../domain/moderation/report';
import { formatTimeAgo } from '../../i18n/formatting';
import type { ScreenProps } from '../../navigation/types';
import { useOperationQuery } from '../../store/useOperationQuery';
import { CaseBadges } from './CaseBadges';
import { DecisionForm } from './DecisionForm';

export function ReportCaseScreen({ route }: ScreenProps<'ReportCase'>): ReactElement {
  const { t } = useTranslation();
  const details = useOperationQuery('moderation.getCase', route.params);
  return (
    <Screen title={t('moderation.caseTitle')}>
      <LoadableView loadable={details}>
        {reportCase => <CaseContent reportCase={reportCase} />}
      </LoadableView>
    </Screen>
  );
}

function CaseContent({ reportCase }: { reportCase: CaseDetails }): ReactElement {
  const { t } = useTranslation();
  const { author, isAuthorSuspended, reports, log, availableActions } = reportCase;
  return (
    <ScrollContent>
      <CaseBadges reportCase={reportCase} />
      <ListRow
        leading={<Avatar name={author.displayName} imageUrl={author.avatarUrl} />}
        title={author.displayName}
        subtitle={`@${author.username}`}
        trailing={isAuthorSuspended && <Badge tone="danger" label={t('moderation.suspended')} />}
      />
      <Section title={t('moderation.reports')} gap="md">
        {reports.map(report => (
          <Card key={report.id}>
            <AppText variant="label" color="danger">
              {t(`reportReason.${report.reason}`)} · {formatTimeAgo(report.createdAt)}
            </AppText>
            {report.text ? <AppText selectable>{report.text}</AppText> : null}
            <MediaCollage media={report.media} />
            {report.note ? (
              <Notice
                tone="neutral"
                message={t('moderation.reporterNote', { note: report.note })}
              />
            ) : null}
          </Card>
        ))}
      </Section>
      {availableActions.length > 0 && (
        <DecisionForm key={log[0]?.id} caseId={reportCase.id} actions={availableActions} />
      )}
      {log.length > 0 && (
        <Section title={t('moderation.log')}>
          {log.map(entry => (
            <ListRow
              key={entry.id}
              title={t(`moderationAction.${entry.action}`)}
              subtitle={compact([
                entry.reason,
                entry.moderatorName,
                formatTimeAgo(entry.createdAt),
              ]).join(' · ')}
            />
          ))}
        </Section>
      )}
    </ScrollContent>
  );
}
