import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import type { ServicePackage } from '../../domain/marketplace/servicePackage';
import { describePrice } from '../../i18n/marketplace/labels';
import { joinDetails } from '../../i18n/planning/labels';
import { CompareButton } from './ComparisonButtons';
import { OfferNotice } from './OfferNotice';
import { SaveButton } from './SaveButton';

type PackageCardProps = { servicePackage: ServicePackage; vendorName?: string };

export function PackageCard({ servicePackage, vendorName }: PackageCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: packageId, name, inclusions, offer } = servicePackage;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Package', { packageId })}>
        <Column gap="xs">
          {vendorName !== undefined && (
            <AppText variant="caption" color="secondary">
              {vendorName}
            </AppText>
          )}
          <AppText variant="strong">{name}</AppText>
          <AppText variant="heading" color="primary">
            {describePrice(servicePackage, t)}
          </AppText>
          {inclusions.length > 0 && (
            <AppText variant="small" color="secondary" numberOfLines={2}>
              {joinDetails(...inclusions)}
            </AppText>
          )}
        </Column>
      </Touchable>
      <OfferNotice offer={offer} />
      <Row>
        <CompareButton servicePackage={servicePackage} />
        <SaveButton targetType="package" targetId={packageId} label={name} />
      </Row>
    </Card>
  );
}
