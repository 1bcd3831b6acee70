import { MEDIA_SLOTS, type MediaSlot } from '../../../domain/invitation/content';
import { useUploads, type Uploads } from '../../../features/media/useUploads';
import type { Builder } from './useBuilder';

export function useSlotUploads({ invitation }: Builder, slot: MediaSlot): Uploads {
  return useUploads(MEDIA_SLOTS[slot].maxCount, invitation.draftMedia[slot]);
}
