import { useDevice } from '../../context/ServicesContext';
import { XLSX_MIME_TYPE, type ExportSheet } from '../../domain/planning/spreadsheet';
import { useCallOperation } from '../../store/useCallOperation';

/** Returns a function that has the server write `sheets` as `<baseName>.xlsx`, and opens the share sheet. */
export function useExportSpreadsheet(): (baseName: string, sheets: ExportSheet[]) => Promise<void> {
  const callOperation = useCallOperation();
  const { shareFile } = useDevice();
  return async (baseName, sheets) => {
    const { base64 } = await callOperation('spreadsheet.write', { sheets });
    await shareFile({ fileName: `${baseName}.xlsx`, mimeType: XLSX_MIME_TYPE, base64 });
  };
}
