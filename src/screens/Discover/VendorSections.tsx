import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { MediaCollage } from '../../components/media/MediaCollage';
import { Section } from '../../components/Section';
import type { PageView } from '../../domain/community/channel';
import type { VendorDetail } from '../../domain/marketplace/vendor';
import { PackageCard } from '../../features/marketplace/PackageCard';
import { describeServiceArea } from '../../i18n/marketplace/labels';

/** An admin opens the inbox, and anyone else asks for a quote. */
export function VendorButton({
  page: { id: pageId, adminRole },
}: {
  page: PageView;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      isFlexible
      label={t(adminRole ? 'quote.inbox' : 'quoteRequest.title')}
      onPress={() => navigation.navigate(adminRole ? 'QuoteInbox' : 'RequestQuote', { pageId })}
    />
  );
}

export function VendorSections({ vendor }: { vendor: VendorDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pageId, adminRole, portfolio, packages } = vendor;
  const openEditor = (): void => navigation.navigate('EditVendor', { pageId });

  return (
    <>
      <ListRow
        icon={MapPin}
        title={t('vendor.serviceArea')}
        subtitle={describeServiceArea(vendor.provinces, t)}
        onPress={adminRole ? openEditor : undefined}
      />
      {(portfolio.length > 0 || adminRole) && (
        <Section
          gap="md"
          title={t('vendor.portfolio')}
          action={
            adminRole && (
              <Button
                variant="text"
                isCompact
                icon={Plus}
                label={t('media.add')}
                onPress={openEditor}
              />
            )
          }
        >
          {portfolio.length === 0 && (
            <AppText variant="small" color="secondary">
              {t('vendor.emptyPortfolioMessage')}
            </AppText>
          )}
          <MediaCollage media={portfolio} />
        </Section>
      )}
      <Section
        gap="md"
        title={t('servicePackage.listTitle')}
        action={
          adminRole && (
            <Button
              variant="text"
              isCompact
              icon={Plus}
              label={t('servicePackage.add')}
              onPress={() => navigation.navigate('NewPackage', { pageId })}
            />
          )
        }
      >
        {packages.length === 0 && (
          <AppText variant="small" color="secondary">
            {t(adminRole ? 'servicePackage.emptyAdminMessage' : 'servicePackage.emptyMessage')}
          </AppText>
        )}
        {packages.map(servicePackage => (
          <PackageCard key={servicePackage.id} servicePackage={servicePackage} />
        ))}
      </Section>
    </>
  );
}
