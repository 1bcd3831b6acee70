import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { alignInclusions, type InclusionRow } from '../../domain/marketplace/comparison';
import type { PackageView } from '../../domain/marketplace/vendor';
import { formatShortDate, formatVnd } from '../../i18n/formatting';

type ComparisonTableProps = { packages: PackageView[]; onRemove(packageId: string): void };

/** Each label spans the table above its cells, so three columns fit a narrow phone. */
export function ComparisonTable({ packages, onRemove }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [differentRows, commonRows] = partition(alignInclusions(packages), row => row.isDifferent);

  return (
    <ScrollView stickyHeaderIndices={[0]} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <TableRow packages={packages}>
          {({ id: packageId, name, vendor }) => (
            <Touchable
              style={styles.headerCell}
              onPress={() => navigation.navigate('Package', { packageId })}
            >
              <AppText variant="label" color="primaryOnTint" isCentered numberOfLines={3}>
                {name}
              </AppText>
              <AppText variant="caption" color="secondary" isCentered numberOfLines={2}>
                {vendor.name}
              </AppText>
            </Touchable>
          )}
        </TableRow>
      </View>
      <TableRow label={t('servicePackage.priceField')} packages={packages}>
        {({ priceFrom, priceUnit }) => (
          <>
            <AppText variant="label" isCentered numberOfLines={1} adjustsFontSizeToFit>
              {formatVnd(priceFrom)}
            </AppText>
            <AppText variant="caption" color="secondary" isCentered>
              {t(`servicePackage.${priceUnit}Unit`)}
            </AppText>
          </>
        )}
      </TableRow>
      {packages.some(({ offer }) => offer) && (
        <TableRow label={t('servicePackage.offer')} packages={packages}>
          {({ offer }) => (
            <>
              {offer && (
                <AppText variant="caption" isCentered>
                  {offer.text}
                </AppText>
              )}
              <AppText variant="caption" color="secondary" isCentered>
                {offer
                  ? t('comparison.until', { date: formatShortDate(offer.endDate) })
                  : t('comparison.excluded')}
              </AppText>
            </>
          )}
        </TableRow>
      )}
      <InclusionSection
        title={t('comparison.differences')}
        rows={differentRows}
        packages={packages}
      />
      <InclusionSection title={t('comparison.common')} rows={commonRows} packages={packages} />
      <TableRow packages={packages}>
        {({ id: packageId, pageId, name }) => (
          <>
            <Button
              isCompact
              label={t('comparison.ask')}
              accessibilityLabel={`${t('comparison.ask')}: ${name}`}
              onPress={() => navigation.navigate('RequestQuote', { pageId, packageId })}
            />
            <Button
              isCompact
              variant="text"
              label={t('comparison.removeColumn')}
              accessibilityLabel={`${t('comparison.remove')}: ${name}`}
              onPress={() => onRemove(packageId)}
            />
          </>
        )}
      </TableRow>
    </ScrollView>
  );
}

type TableRowProps = {
  label?: string;
  packages: PackageView[];
  children(servicePackage: PackageView, index: number): ReactNode;
};

function TableRow({ label, packages, children }: TableRowProps): ReactElement {
  return (
    <Column gap="xs">
      {label !== undefined && <AppText variant="small">{label}</AppText>}
      <View style={styles.cells}>
        {packages.map((servicePackage, index) => (
          <Column key={servicePackage.id} gap="none" isFlexible>
            {children(servicePackage, index)}
          </Column>
        ))}
      </View>
    </Column>
  );
}

type InclusionSectionProps = { title: string; rows: InclusionRow[]; packages: PackageView[] };

function InclusionSection({ title, rows, packages }: InclusionSectionProps): ReactElement | null {
  return rows.length > 0 ? (
    <Section gap="md" title={title}>
      {rows.map(({ inclusion, isIncluded }) => (
        <TableRow key={inclusion} label={inclusion} packages={packages}>
          {({ name }, index) => (
            <InclusionCell packageName={name} isIncluded={isIncluded[index] === true} />
          )}
        </TableRow>
      ))}
    </Section>
  ) : null;
}

function InclusionCell({
  packageName,
  isIncluded,
}: {
  packageName: string;
  isIncluded: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { text, background } = tones[isIncluded ? 'success' : 'neutral'];
  const Icon = isIncluded ? Check : Minus;
  const label = t(isIncluded ? 'comparison.included' : 'comparison.excluded');
  return (
    <Row
      accessible
      role="img"
      aria-label={`${packageName}: ${label}`}
      gap="xs"
      style={[styles.inclusionCell, { backgroundColor: colors[background] }]}
    >
      <Icon size={16} color={colors[text]} />
      <AppText variant="caption" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingBottom: spacing.gutter },
  header: { paddingVertical: spacing.xs, backgroundColor: colors.white },
  headerCell: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  cells: { flexDirection: 'row', gap: spacing.xs },
  inclusionCell: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radii.sm },
});
