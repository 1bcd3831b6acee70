import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import type { ReportCase } from '../../domain/moderation/report';

export function CaseBadges({ reportCase }: { reportCase: ReportCase }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      <Badge label={t(`moderationTarget.${reportCase.targetType}`)} />
      {reportCase.isAboutMinor && <Badge tone="danger" label={t('moderation.aboutMinor')} />}
      {reportCase.isHidden && <Badge tone="neutral" label={t('moderation.hidden')} />}
    </Row>
  );
}
