import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ItemList } from '../../../components/ItemList';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import type { TextSheet } from '../../../domain/planning/spreadsheet';
import { ImportOptions } from './ImportOptions';
import { ImportPreviewRow } from './ImportPreviewRow';
import { useImportPreview, type StartedImport } from './useImportPreview';

const TABS = ['allRows', 'duplicateRows', 'problemRows'] as const;

type ImportPreviewProps = {
  projectId: string;
  sheets: TextSheet[];
  onStart(startedImport: StartedImport): void;
  onCancel(): void;
};

export function ImportPreview({
  projectId,
  sheets,
  onStart,
  onCancel,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const preview = useImportPreview(projectId, sheets);
  const [tab, setTab] = useState<(typeof TABS)[number]>('allRows');
  const { rows, duplicates, selectedCount, needsCeremony } = preview;
  const rowsByTab = {
    allRows: rows,
    duplicateRows: rows.filter(row => duplicates.has(row.id)),
    problemRows: rows.filter(row => row.skipReason || row.unreadableValues.length > 0),
  };

  const header = (
    <>
      <ImportOptions preview={preview} />
      <Segments
        options={TABS.map(value => ({
          value,
          label: t(`guestImport.${value}`, { count: rowsByTab[value].length }),
        }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  const footer = (
    <>
      {needsCeremony && <Notice message={t('guestImport.chooseCeremony')} />}
      <Button
        label={t('guestImport.submit', { count: selectedCount })}
        isDisabled={needsCeremony || selectedCount === 0}
        onPress={async () => onStart(await preview.startImport())}
      />
    </>
  );
  return (
    <Screen
      title={t('guestImport.preview')}
      footer={footer}
      actions={
        <IconButton
          variant="outlined"
          icon={RotateCcw}
          label={t('guestImport.changeSource')}
          onPress={onCancel}
        />
      }
    >
      <ItemList
        items={rowsByTab[tab]}
        header={header}
        renderItem={row => (
          <ImportPreviewRow
            row={row}
            duplicate={duplicates.get(row.id)}
            isSelected={preview.isRowSelected(row)}
            onToggle={() => preview.toggleRow(row)}
          />
        )}
        empty={
          <AppText color="secondary" isCentered>
            {t('guestImport.noRows')}
          </AppText>
        }
      />
    </Screen>
  );
}
