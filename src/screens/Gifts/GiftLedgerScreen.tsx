import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Segments } from '../../components/Segments';
import { getGiftTotals } from '../../domain/desk/ledger';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { useExportSpreadsheet } from '../../features/project/useExportSpreadsheet';
import { describeGiftTotals } from '../../i18n/desk/labels';
import { formatVnd } from '../../i18n/formatting';
import { useCeremonies, useEntities } from '../../store/projectHooks';
import { LedgerEntries } from './LedgerEntries';
import { buildLedgerSheets } from './ledgerSheets';
import { LedgerSummary } from './LedgerSummary';

const TABS = ['entries', 'summary'] as const;

export const GiftLedgerScreen = createProjectScreen(GiftLedger, 'money');

function GiftLedger({
  navigation,
  route: { params },
  project: { id: projectId },
  member,
}: ProjectScreenProps<'GiftLedger'>): ReactElement {
  const { t } = useTranslation();
  const gifts = useEntities(projectId, 'gifts');
  const guests = useEntities(projectId, 'guests');
  const ceremonies = useCeremonies(projectId);
  const exportSpreadsheet = useExportSpreadsheet();
  const isEditable = canEdit(member, 'money');
  const totals = getGiftTotals(gifts);
  const tab = params.tab === 'summary' ? 'summary' : 'entries';
  const TabContent = tab === 'summary' ? LedgerSummary : LedgerEntries;

  const exportButton = (
    <IconButton
      variant="outlined"
      icon={FileSpreadsheet}
      label={t('guests.export')}
      onPress={() =>
        exportSpreadsheet(
          t('gifts.exportFileName'),
          buildLedgerSheets({ gifts, guests, ceremonies }, t),
        )
      }
    />
  );
  const header = (
    <>
      <SyncBanner />
      <Card>
        <Column gap="none">
          <AppText variant="small" color="secondary">
            {t('gifts.total')}
          </AppText>
          <AppText variant="display" color="primary">
            {formatVnd(totals.amount)}
          </AppText>
          <AppText variant="small">{describeGiftTotals(totals, t)}</AppText>
        </Column>
      </Card>
      <Segments
        options={TABS.map(value => ({ value, label: t(`gifts.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
    </>
  );
  return (
    <Screen title={t('gifts.title')} actions={gifts.length > 0 && exportButton}>
      {gifts.length > 0 ? (
        <TabContent projectId={projectId} gifts={gifts} header={header} />
      ) : (
        <ScrollContent hasFloatingButton>
          <SyncBanner />
          <EmptyState
            icon={Gift}
            title={t('gifts.emptyTitle')}
            message={t(isEditable ? 'gifts.emptyMessage' : 'project.readOnlyEmpty')}
          />
        </ScrollContent>
      )}
      {isEditable && (
        <FloatingButton
          label={t('gifts.record')}
          onPress={() => navigation.navigate('RecordGifts', { projectId })}
        />
      )}
    </Screen>
  );
}
