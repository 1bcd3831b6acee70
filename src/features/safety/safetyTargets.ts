import type { LabeledTarget } from '../../domain/markers';
import type { ReportTarget } from '../../domain/moderation/report';
import type { SafetyMenuTargets } from './SafetyMenu';
import type { BlockTarget } from './useSafetyCommands';

/** Hide, mute and report all apply to `target`. */
function getSafetyTargets(target: LabeledTarget & ReportTarget): SafetyMenuTargets {
  return { hideTarget: target, muteTarget: target, reportTarget: target };
}

export function getUserSafetyTargets(user: BlockTarget): SafetyMenuTargets {
  return {
    ...getSafetyTargets({ targetType: 'user', targetId: user.id, label: user.displayName }),
    blockTarget: user,
  };
}

export function getChannelSafetyTargets(
  channelType: 'group' | 'page',
  { id, name }: { id: string; name: string },
): SafetyMenuTargets {
  return {
    ...getSafetyTargets({ targetType: channelType, targetId: id, label: name }),
    blockTarget: { channelType, id, displayName: name },
  };
}

/** Hide and report apply to `content`, while mute and block stay with whoever published it. */
export function getContentSafetyTargets(
  content: LabeledTarget & ReportTarget,
  publisherTargets: SafetyMenuTargets,
): SafetyMenuTargets {
  return { ...publisherTargets, hideTarget: content, reportTarget: content };
}
