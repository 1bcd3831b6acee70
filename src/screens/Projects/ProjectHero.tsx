import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { PhotoCard } from '../../components/PhotoCard';
import { colors, radii, spacing } from '../../constants/theme';
import { countDaysBetween } from '../../domain/dates';
import type { Project } from '../../domain/project/collections';
import { useMediaViews } from '../../features/media/useMediaViews';
import { formatLongDate, formatLunarDate } from '../../i18n/formatting';
import { useToday } from '../../utils/useToday';

const MAX_UNBROKEN_LENGTH = 13;

type ProjectHeroProps = { project: Project; onPress?(): void };

/** The cover photo with the title, both dates and the countdown. */
export function ProjectHero({ project, onPress }: ProjectHeroProps): ReactElement {
  const { t } = useTranslation();
  const [cover] = useMediaViews(project.coverMediaId ? [project.coverMediaId] : []);
  const dayCount = countDaysBetween(useToday(), project.weddingDate);

  return (
    <PhotoCard imageUrl={cover?.url} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <Column gap="none" isFlexible>
          <AppText variant="figure" color="white" numberOfLines={3}>
            {keepNamesWhole(project.title)}
          </AppText>
          <AppText variant="small" color="white">
            {formatLongDate(project.weddingDate)}
          </AppText>
          <AppText variant="caption" color="white">
            {formatLunarDate(project.weddingDate)}
          </AppText>
        </Column>
        <View style={styles.countdown}>
          {dayCount === 0 ? (
            <AppText variant="heading" color="primary">
              {t('project.today')}
            </AppText>
          ) : (
            <>
              <AppText variant="display" color="primary">
                {Math.abs(dayCount)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {t(dayCount > 0 ? 'project.daysToGo' : 'project.daysMarried', {
                  count: Math.abs(dayCount),
                })}
              </AppText>
            </>
          )}
        </View>
      </Row>
    </PhotoCard>
  );
}

/** Makes "Minh Quân & Thu Hà" wrap at the ampersand. A long name may still wrap inside. */
function keepNamesWhole(title: string): string {
  return title
    .split(' & ')
    .map(name => (name.length <= MAX_UNBROKEN_LENGTH ? name.replaceAll(' ', '\u00a0') : name))
    .join(' & ');
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  countdown: {
    minWidth: 72,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.white,
  },
});
