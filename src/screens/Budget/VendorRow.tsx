import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { formatPhone, toE164 } from '../../domain/phones';
import type { Vendor } from '../../domain/project/collections';
import { EntityRow } from '../../features/project/EntityRow';
import { SyncMark } from '../../features/project/SyncMark';
import { formatVnd } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';

type VendorRowProps = { projectId: string; vendor: Vendor; isEditable: boolean };

export function VendorRow({ projectId, vendor, isEditable }: VendorRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pageId } = vendor;
  const phone = toE164(vendor.contact);
  const details = joinDetails(
    vendor.service,
    pageId && t('projectVendors.onApp'),
    keepNumbersUnbroken(vendor.contact),
    vendor.note,
  );

  const subtitle = (
    <SyncMark entityId={vendor.id}>
      {vendor.quotedPrice === null ? (
        t('projectVendors.noQuote')
      ) : (
        <AppText variant="label">
          {t('projectVendors.quoted', { amount: formatVnd(vendor.quotedPrice) })}
        </AppText>
      )}
      {details && `\n${details}`}
    </SyncMark>
  );
  return (
    <EntityRow
      title={vendor.name}
      subtitle={subtitle}
      leading={<Avatar icon={Store} />}
      note={vendor.note}
      isEditable={isEditable}
      onEdit={() => navigation.navigate('EditProjectVendor', { projectId, vendorId: vendor.id })}
      actions={
        <>
          {pageId !== null && (
            <IconButton
              variant="outlined"
              icon={Store}
              label={t('vendor.openPage', { name: vendor.name })}
              onPress={() => navigation.navigate('Page', { pageId })}
            />
          )}
          {phone !== null && (
            <IconButton
              variant="outlined"
              icon={Phone}
              label={t('guests.call', { phone: formatPhone(phone) })}
              onPress={() => Linking.openURL(`tel:${phone}`)}
            />
          )}
        </>
      }
    />
  );
}

function keepNumbersUnbroken(text: string): string {
  return text.replace(/(\d) (?=\d)/g, '$1\u00a0');
}
