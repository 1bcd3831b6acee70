import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { PhotoCard } from '../../components/PhotoCard';
import { spacing } from '../../constants/theme';
import type { VendorSummary } from '../../domain/marketplace/vendor';
import { formatShortDate } from '../../i18n/formatting';
import { describePrice, describeServiceArea } from '../../i18n/marketplace/labels';
import { joinDetails } from '../../i18n/planning/labels';
import { SaveButton } from './SaveButton';

const NAMED_PROVINCE_COUNT = 1;

export function VendorCard({ vendor }: { vendor: VendorSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pageId, name, offerEndDate } = vendor;
  return (
    <View>
      <PhotoCard
        imageUrl={vendor.cover?.previewUrl}
        onPress={() => navigation.navigate('Page', { pageId })}
      >
        <AppText variant="figure" color="white" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" color="white">
          {joinDetails(
            t(`topic.${vendor.topic}`),
            describeServiceArea(vendor.provinces, t, NAMED_PROVINCE_COUNT),
          )}
        </AppText>
        <Row isWrapping style={styles.priceRow}>
          <AppText variant="strong" color="white">
            {describePrice(vendor.lowestPrice, t)}
          </AppText>
          {offerEndDate !== null && (
            <Badge
              label={t('servicePackage.offerUntil', { date: formatShortDate(offerEndDate) })}
            />
          )}
        </Row>
      </PhotoCard>
      <View style={styles.saveButton}>
        <SaveButton targetType="page" targetId={pageId} label={name} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  priceRow: { justifyContent: 'space-between', marginTop: spacing.xs },
  saveButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
