import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useDevice } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { printLayoutSchema, type PrintLayout } from '../../domain/desk/operations';
import { useCallOperation } from '../../store/useCallOperation';

/** Menu actions that share a ceremony's guest-to-table list and table cards as PDF. */
export function usePrintActions(projectId: string, ceremonyId: string): SheetAction[] {
  const { t } = useTranslation();
  const { editQueue } = useSession();
  const { shareFile } = useDevice();
  const callOperation = useCallOperation();

  async function sharePdf(layout: PrintLayout): Promise<void> {
    // The server prints its own copy of the plan, so pending edits are sent first.
    await editQueue.sendPendingEdits();
    await shareFile(await callOperation('desk.createPdf', { projectId, ceremonyId, layout }));
  }

  return printLayoutSchema.options.map(layout => ({
    label: t(`deskPrint.${layout}`),
    icon: Printer,
    onPress: () => sharePdf(layout),
  }));
}
