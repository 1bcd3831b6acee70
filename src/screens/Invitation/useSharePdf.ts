import { useDevice } from '../../context/ServicesContext';
import { AppError } from '../../domain/errors';
import { MAX_GUESTS_PER_PDF } from '../../domain/invitation/sending';
import { useCallOperation } from '../../store/useCallOperation';

/** Returns a function that shares one card for each guest, or the general card for an empty list. */
export function useSharePdf(projectId: string): (guestIds: string[]) => Promise<void> {
  const device = useDevice();
  const callOperation = useCallOperation();

  return async guestIds => {
    if (guestIds.length > MAX_GUESTS_PER_PDF) {
      throw new AppError('tooManyCards', { limit: MAX_GUESTS_PER_PDF });
    }
    const { base64 } = await callOperation('invitation.createPdf', { projectId, guestIds });
    await device.shareFile({ fileName: 'thiep-cuoi.pdf', mimeType: 'application/pdf', base64 });
  };
}
