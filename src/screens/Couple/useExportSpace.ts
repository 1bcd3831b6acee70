import { useDataExport } from '../../features/media/useDataExport';

export function useExportSpace(): () => Promise<void> {
  return useDataExport('space.export');
}
