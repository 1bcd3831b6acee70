import { throttle } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDevice } from '../../context/ServicesContext';
import { useCallOperation } from '../../store/useCallOperation';
import { shareExport } from './shareExport';

/** Screen readers announce every toast. */
const PROGRESS_INTERVAL_MS = 3_000;

/** Returns a function that builds the export and opens the share sheet. A failure shows a toast. */
export function useDataExport(
  operation: 'space.export' | 'account.exportData',
): () => Promise<void> {
  const { t } = useTranslation();
  const device = useDevice();
  const callOperation = useCallOperation();

  async function exportData(): Promise<void> {
    const dataExport = await callOperation(operation, {});
    const totalCount = dataExport.mediaFiles.length;
    const showProgress = throttle(
      (downloadedCount: number) =>
        showToast(t('media.exportProgress', { downloadedCount, totalCount }), { tone: 'info' }),
      PROGRESS_INTERVAL_MS,
      { edges: ['trailing'] },
    );
    await shareExport(device.createArchive(), dataExport, showProgress).finally(
      showProgress.cancel,
    );
  }

  return useAsyncAction(exportData).runAction;
}
