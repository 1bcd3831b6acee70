import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { toKeywords } from '../../../domain/planning/guestImport/cells';
import {
  COLUMN_FIELDS,
  type ColumnTarget,
  type MappedSheet,
  type SheetColumn,
} from '../../../domain/planning/guestImport/columns';
import type { Ceremony } from '../../../domain/project/collections';
import { getColumnTitle, listCeremonyTargets } from '../guestSheet';
import { ChipField } from './ChipField';

type ColumnMappingProps = {
  sheet: MappedSheet;
  ceremonies: Ceremony[];
  onChange(columnIndex: number, target: ColumnTarget): void;
};

export function ColumnMapping({ sheet, ceremonies, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipField
      label={t(sheet.name ? 'guestImport.sheetColumns' : 'guestImport.columns', {
        name: sheet.name,
      })}
      hint={t('guestImport.columnsHint')}
    >
      {sheet.columns.map((column, index) => (
        <ColumnChip
          key={index}
          column={{
            ...column,
            header: column.header || t('guestImport.columnNumber', { number: index + 1 }),
          }}
          ceremonies={ceremonies}
          onChange={target => onChange(index, target)}
        />
      ))}
    </ChipField>
  );
}

type ColumnChipProps = {
  column: SheetColumn;
  ceremonies: Ceremony[];
  onChange(target: ColumnTarget): void;
};

function ColumnChip({ column, ceremonies, onChange }: ColumnChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const targets: ColumnTarget[] = [
    ...COLUMN_FIELDS.map(field => ({ field })),
    ...listCeremonyTargets(ceremonies),
  ];
  const title = getColumnTitle(column, ceremonies, t);
  const isRecognized = column.field !== 'extra' && column.field !== 'ignored';

  return (
    <>
      <Chip
        role="button"
        icon={isRecognized ? Check : undefined}
        label={
          toKeywords(column.header) === toKeywords(title) ? title : `${column.header} → ${title}`
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={column.header}
        options={targets.map((target, index) => ({
          value: index,
          label: getColumnTitle(target, ceremonies, t),
        }))}
        value={targets.findIndex(
          ({ field, ceremonyId }) => field === column.field && ceremonyId === column.ceremonyId,
        )}
        onChange={index => onChange(targets[index] ?? column)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
