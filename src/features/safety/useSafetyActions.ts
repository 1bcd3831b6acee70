import { compact } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import type { LabeledTarget } from '../../domain/markers';
import { useIsMarked } from './useIsMarked';
import { useSafetyCommands, type BlockTarget } from './useSafetyCommands';

/** Each target that is given adds its action to the menu. */
export type SafetyTargets = {
  hideTarget?: LabeledTarget;
  muteTarget?: LabeledTarget;
  blockTarget?: BlockTarget;
  /** Called after a hide or a block, so that a screen that shows only the target can close. */
  onRemoved?(): void;
};

export function useSafetyActions({
  hideTarget,
  muteTarget,
  blockTarget,
  onRemoved,
}: SafetyTargets): SheetAction[] {
  const { t } = useTranslation();
  const { setBlocked, setHidden, setMuted } = useSafetyCommands();
  const isHidden = useIsMarked('hidden', hideTarget);
  const isMuted = useIsMarked('muted', muteTarget);

  function getHideLabel({ targetType, label }: LabeledTarget): string {
    switch (targetType) {
      case 'post':
        return t('safety.hidePost');
      case 'comment':
        return t('safety.hideComment');
      case 'group':
        return t('safety.hideGroup');
      case 'page':
        return t('safety.hidePage');
      default:
        return t('safety.hide', { name: label });
    }
  }

  function createHideAction(target: LabeledTarget): SheetAction {
    return isHidden
      ? { label: t('safety.unhide'), icon: Eye, onPress: () => setHidden(target, false) }
      : {
          label: getHideLabel(target),
          icon: EyeOff,
          onPress: () => setHidden(target, true).then(onRemoved),
        };
  }

  function createMuteAction(target: LabeledTarget): SheetAction {
    return {
      label: isMuted ? t('safety.unmute') : t('safety.mute', { name: target.label }),
      icon: isMuted ? Volume2 : VolumeOff,
      onPress: () => setMuted(target, !isMuted),
    };
  }

  function createBlockAction(target: BlockTarget): SheetAction {
    const name = target.displayName;
    return {
      label: t('safety.block', { name }),
      icon: Ban,
      isDestructive: true,
      confirmation: {
        title: t('safety.blockTitle', { name }),
        message: t(`safety.${target.channelType ?? 'user'}BlockMessage`),
        confirmLabel: t('safety.blockConfirm'),
      },
      onPress: () => setBlocked(target, true).then(onRemoved),
    };
  }

  return compact([
    hideTarget && createHideAction(hideTarget),
    muteTarget && createMuteAction(muteTarget),
    blockTarget && createBlockAction(blockTarget),
  ]);
}
