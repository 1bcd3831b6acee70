import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import {
  getKindSection,
  type NotificationKind,
  type NotificationSection,
} from '../../domain/notifications/notification';

const SECTION_ICONS: Record<NotificationSection, LucideIcon> = {
  wedding: MailOpen,
  couple: Heart,
  community: Users,
  chat: MessageCircle,
  dating: Sparkles,
  marketplace: Store,
  moderation: ShieldCheck,
};

export function getKindIcon(kind: NotificationKind): LucideIcon {
  return SECTION_ICONS[getKindSection(kind)];
}
