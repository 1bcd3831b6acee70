import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { getProgressPercent } from '../../domain/planning/tasks';
import { useEntities } from '../../store/projectHooks';

export function ProjectProgress({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const percent = getProgressPercent(useEntities(projectId, 'tasks'));
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="label">{t('projectHome.progress')}</AppText>
        </Column>
        <AppText variant="label" color="primary">
          {percent}%
        </AppText>
      </Row>
      <ProgressBar label={t('projectHome.progress')} fraction={percent / 100} />
    </Column>
  );
}
