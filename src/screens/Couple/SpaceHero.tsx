import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { showErrorToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import type { Space } from '../../domain/couple/space';
import { countDaysBetween } from '../../domain/dates';
import { getGivenName } from '../../domain/names';
import { formatDate, formatNumber } from '../../i18n/formatting';
import { useCallOperation } from '../../store/useCallOperation';
import { useToday } from '../../utils/useToday';

/** The days together. Pressing it sets the day from which they are counted. */
export function SpaceHero({
  space: { memberIds, memberNames, startDate },
}: {
  space: Space;
}): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const callOperation = useCallOperation();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  // The first day counts as day 1.
  const dayCount = countDaysBetween(startDate ?? today, today) + 1;

  function saveStartDate(date: string): void {
    setIsPickingDate(false);
    callOperation('space.setStartDate', { startDate: date }).catch(showErrorToast);
  }

  if (memberIds.length < 2) {
    return <Notice tone="neutral" message={t('space.partnerLeft')} />;
  }
  return (
    <>
      <Touchable onPress={() => setIsPickingDate(true)} style={styles.hero}>
        <Column gap="none" isFlexible>
          <AppText variant="heading">
            {memberIds.map(id => getGivenName(memberNames[id] ?? '')).join(' & ')}
          </AppText>
          {startDate ? (
            <>
              <Row gap="none" isWrapping style={styles.dayCount}>
                <AppText
                  variant="display"
                  color="primaryOnTint"
                >{`${formatNumber(dayCount)} `}</AppText>
                <AppText variant="strong">{t('space.daysTogether', { count: dayCount })}</AppText>
              </Row>
              <AppText variant="small" color="secondary">
                {t('space.since', { date: formatDate(startDate) })}
              </AppText>
            </>
          ) : (
            <AppText variant="label" color="primaryOnTint">
              {t('space.startDate')}
            </AppText>
          )}
        </Column>
        <Heart size={48} color={colors.brand} fill={colors.brand} />
      </Touchable>
      {isPickingDate && (
        <DatePicker
          mode="date"
          title={t('space.startDate')}
          value={startDate ?? today}
          onConfirm={saveStartDate}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dayCount: { alignItems: 'baseline' },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.xl,
    backgroundColor: colors.tint,
  },
});
