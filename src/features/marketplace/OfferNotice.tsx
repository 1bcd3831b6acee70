import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ServicePackage } from '../../domain/marketplace/servicePackage';
import { formatDate } from '../../i18n/formatting';

export function OfferNotice({ offer }: Pick<ServicePackage, 'offer'>): ReactElement | null {
  const { t } = useTranslation();
  return (
    offer && (
      <Notice
        icon={Tag}
        title={offer.text}
        message={t('servicePackage.offerUntil', { date: formatDate(offer.endDate) })}
      />
    )
  );
}
