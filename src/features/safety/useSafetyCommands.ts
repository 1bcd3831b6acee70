import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import type { UserSummary } from '../../domain/account/user';
import type { LabeledTarget } from '../../domain/markers';
import { useCallOperation } from '../../store/useCallOperation';
import { useOwnDocuments } from '../../store/useOwnDocuments';

/** A user, unless it has a `channelType`. */
export type BlockTarget = Pick<UserSummary, 'id' | 'displayName'> & {
  channelType?: 'group' | 'page';
};

type SafetyCommands = {
  setBlocked(target: BlockTarget, isBlocked: boolean): Promise<void>;
  setMuted(target: LabeledTarget, isMuted: boolean): Promise<void>;
  setHidden(target: LabeledTarget, isHidden: boolean): Promise<void>;
};

/** Each command confirms itself in a toast that offers undo. */
export function useSafetyCommands(): SafetyCommands {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const { setMarker } = useOwnDocuments();

  function offerUndo(message: string, undoCommand: () => unknown): void {
    showToast(message, { action: { label: t('common.undo'), onPress: undoCommand } });
  }

  function saveBlock({ id, channelType }: BlockTarget, isBlocked: boolean): Promise<void> {
    return channelType
      ? callOperation('channelBlock.set', { channelType, channelId: id, isBlocked })
      : callOperation(isBlocked ? 'block.add' : 'block.remove', { userId: id });
  }

  return {
    async setBlocked(target, isBlocked) {
      const name = target.displayName;
      await saveBlock(target, isBlocked);
      if (isBlocked) {
        // A block is confirmed beforehand, because undo could not restore the friendship or membership.
        showToast(t('safety.blockDone', { name }));
      } else {
        offerUndo(t('safety.unblockDone', { name }), () => saveBlock(target, true));
      }
    },
    async setMuted(target, isMuted) {
      await setMarker('muted', target, isMuted);
      offerUndo(t(isMuted ? 'safety.muteDone' : 'safety.unmuteDone', { name: target.label }), () =>
        setMarker('muted', target, !isMuted),
      );
    },
    async setHidden(target, isHidden) {
      await setMarker('hidden', target, isHidden);
      offerUndo(t(isHidden ? 'safety.hideDone' : 'safety.unhideDone'), () =>
        setMarker('hidden', target, !isHidden),
      );
    },
  };
}
