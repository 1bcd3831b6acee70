import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { SelectField } from '../../../components/form/SelectField';
import { getSideOptions } from '../../../i18n/planning/labels';
import { ChipField } from './ChipField';
import { ColumnMapping } from './ColumnMapping';
import type { ImportPreviewState } from './useImportPreview';

/** The ceremonies to invite to, the default side, and the meaning of each column. */
export function ImportOptions({ preview }: { preview: ImportPreviewState }): ReactElement {
  const { t } = useTranslation();
  const { sheets, ceremonies, unmappedCeremonies } = preview;
  const lacksSideColumn = sheets.some(({ columns }) =>
    columns.every(({ field }) => field !== 'side'),
  );

  return (
    <>
      {ceremonies.length > 1 && unmappedCeremonies.length > 0 && (
        <ChipField label={t('guestImport.ceremonies')}>
          {unmappedCeremonies.map(({ id, title }) => (
            <Chip
              key={id}
              role="checkbox"
              label={title}
              isSelected={preview.ceremonyIds.includes(id)}
              onPress={() => preview.toggleCeremony(id)}
            />
          ))}
        </ChipField>
      )}
      {lacksSideColumn && (
        <SelectField
          variant="chips"
          label={t('guestImport.defaultSide')}
          options={getSideOptions(t)}
          value={preview.defaultSide}
          onChange={preview.setDefaultSide}
        />
      )}
      {sheets.map(sheet => (
        <ColumnMapping
          key={sheet.name}
          sheet={sheet}
          ceremonies={ceremonies}
          onChange={(columnIndex, target) => preview.remapColumn(sheet, columnIndex, target)}
        />
      ))}
    </>
  );
}
