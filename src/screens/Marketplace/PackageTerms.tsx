import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { colors } from '../../constants/theme';
import type { ServicePackage } from '../../domain/marketplace/servicePackage';
import { OfferNotice } from '../../features/marketplace/OfferNotice';
import { describePrice } from '../../i18n/marketplace/labels';

export function PackageTerms({ servicePackage }: { servicePackage: ServicePackage }): ReactElement {
  const { t } = useTranslation();
  const { description, inclusions, offer } = servicePackage;
  return (
    <Column>
      <AppText variant="heading" color="primary">
        {describePrice(servicePackage, t)}
      </AppText>
      <OfferNotice offer={offer} />
      {description !== '' && (
        <AppText color="secondary" selectable>
          {description}
        </AppText>
      )}
      {inclusions.map((inclusion, index) => (
        <Row key={index}>
          <Check size={18} color={colors.success} />
          <Column isFlexible>
            <AppText>{inclusion}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
