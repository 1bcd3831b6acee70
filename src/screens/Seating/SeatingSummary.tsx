import { useNavigation } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import {
  countPeople,
  countTablesNeeded,
  getCommonCapacity,
  type SeatingPlan,
} from '../../domain/planning/seatingPlan';

type SeatingSummaryProps = {
  projectId: string;
  ceremonyId: string;
  title: string;
  plan: SeatingPlan;
  isEditable: boolean;
};

/** How many people are seated, and how many tables to order. */
export function SeatingSummary({
  title,
  plan: { tables, parties, unseatedParties },
  isEditable,
  ...params
}: SeatingSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (parties.length === 0) {
    return null;
  }
  const peopleCount = countPeople(parties);
  const capacity = getCommonCapacity(tables);
  const confirmedCount = countTablesNeeded(
    parties.filter(party => party.rsvp === 'yes'),
    capacity,
  );

  return (
    <>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('seating.seatedCount', {
              seatedCount: peopleCount - countPeople(unseatedParties),
              peopleCount,
            })}
          </AppText>
        </Column>
        {isEditable && tables.length > 0 && unseatedParties.length > 0 && (
          <Button
            isCompact
            icon={WandSparkles}
            label={t('autoSeating.title')}
            onPress={() => navigation.navigate('AutoSeating', params)}
          />
        )}
      </Row>
      <Notice
        title={t('seating.tablesToOrder', {
          count: countTablesNeeded(parties, capacity),
          capacity,
        })}
        message={t('seating.tablesDetail', { confirmedCount, tableCount: tables.length })}
      />
    </>
  );
}
