import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/Segments';
import { VendorDirectory } from '../../features/marketplace/VendorDirectory';
import { SearchButton } from '../../features/tabs/SearchButton';
import { TabScreen } from '../../features/tabs/TabScreen';
import { GroupDirectory, PageDirectory } from './ChannelDirectory';

/** Each component is its segment's whole scrolling body, and shows `header` at the top. */
const SEGMENTS = [
  { value: 'groups', labelKey: 'group.listTitle', Body: GroupDirectory },
  { value: 'pages', labelKey: 'page.listTitle', Body: PageDirectory },
  { value: 'vendors', labelKey: 'marketplace.segment', Body: VendorDirectory },
] as const;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<string>(SEGMENTS[0].value);
  const { Body } = SEGMENTS.find(({ value }) => value === segment) ?? SEGMENTS[0];
  const options = SEGMENTS.map(({ value, labelKey }) => ({ value, label: t(labelKey) }));

  return (
    <TabScreen title={t('tabs.discover')} actions={<SearchButton />}>
      <Body header={<Segments options={options} value={segment} onChange={setSegment} />} />
    </TabScreen>
  );
}
