import { InvitationBuilderScreen } from '../../screens/Invitation/builder/InvitationBuilderScreen';
import type { BuilderStep } from '../../screens/Invitation/builder/useBuilder';
import { GuestInvitationScreen } from '../../screens/Invitation/GuestInvitationScreen';
import { InvitationHomeScreen } from '../../screens/Invitation/InvitationHomeScreen';
import { PublicInvitationScreen } from '../../screens/Invitation/PublicInvitationScreen';
import { RepliesScreen } from '../../screens/Invitation/RepliesScreen';
import { SendInvitationsScreen } from '../../screens/Invitation/SendInvitationsScreen';
import { WishesScreen } from '../../screens/Invitation/WishesScreen';
import type { RouteTable } from '../routeTable';

export type InvitationParams = {
  InvitationHome: { projectId: string };
  InvitationBuilder: { projectId: string; step?: BuilderStep };
  InvitationReplies: { projectId: string };
  InvitationWishes: { projectId: string };
  SendInvitations: { projectId: string };
  GuestInvitation: { projectId: string; guestId: string };
  PublicInvitation: { token: string };
};

export const invitationRoutes: RouteTable<InvitationParams> = {
  InvitationHome: { path: 'projects/:projectId/invitation', component: InvitationHomeScreen },
  InvitationBuilder: {
    path: 'projects/:projectId/invitation/edit/:step?',
    component: InvitationBuilderScreen,
  },
  InvitationReplies: { path: 'projects/:projectId/invitation/replies', component: RepliesScreen },
  InvitationWishes: { path: 'projects/:projectId/invitation/wishes', component: WishesScreen },
  SendInvitations: {
    path: 'projects/:projectId/invitation/send',
    component: SendInvitationsScreen,
  },
  GuestInvitation: {
    path: 'projects/:projectId/invitation/guests/:guestId',
    component: GuestInvitationScreen,
  },
  PublicInvitation: { path: 'i/:token', component: PublicInvitationScreen },
};
