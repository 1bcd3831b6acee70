import { useDevice } from '../../context/ServicesContext';
import { useCallOperation } from '../../store/useCallOperation';

export function useExportSpace(): () => Promise<void> {
  const device = useDevice();
  const callOperation = useCallOperation();
  return async () => device.shareFile(await callOperation('space.export', {}));
}
