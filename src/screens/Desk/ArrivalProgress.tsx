import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { getRsvpTotals } from '../../domain/planning/guestList';
import { useEntity } from '../../store/projectHooks';
import type { Desk } from './useDesk';

export function ArrivalProgress({ desk }: { desk: Desk }): ReactElement {
  const { t } = useTranslation();
  const { guests, arrivedCount } = desk;
  const ceremony = useEntity(desk.projectId, 'ceremonies', desk.ceremonyId);
  const acceptedCount = useMemo(
    () => (ceremony ? getRsvpTotals(guests, [ceremony]).yes : 0),
    [guests, ceremony],
  );
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="heading">{t('desk.progress', { count: arrivedCount })}</AppText>
        </Column>
        <AppText variant="caption" color="secondary">
          {t('desk.accepted', { count: acceptedCount })}
        </AppText>
      </Row>
      <ProgressBar
        label={t('desk.arrived')}
        color="success"
        fraction={arrivedCount / acceptedCount}
      />
    </Column>
  );
}
