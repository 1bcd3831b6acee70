import type { RouteTable } from '../routeTable';
import { accountRoutes, type AccountParams } from './account';
import { chatRoutes, type ChatParams } from './chat';
import { communityRoutes, type CommunityParams } from './community';
import { coupleRoutes, type CoupleParams } from './couple';
import { datingRoutes, type DatingParams } from './dating';
import { deskRoutes, type DeskParams } from './desk';
import { invitationRoutes, type InvitationParams } from './invitation';
import { lifecycleRoutes, type LifecycleParams } from './lifecycle';
import { marketplaceRoutes, type MarketplaceParams } from './marketplace';
import { mediaRoutes, type MediaParams } from './media';
import { moderationRoutes, type ModerationParams } from './moderation';
import { notificationsRoutes, type NotificationsParams } from './notifications';
import { planningRoutes, type PlanningParams } from './planning';
import { projectRoutes, type ProjectParams } from './project';

export type AreaParams = AccountParams &
  ChatParams &
  CommunityParams &
  CoupleParams &
  DatingParams &
  DeskParams &
  InvitationParams &
  LifecycleParams &
  MarketplaceParams &
  MediaParams &
  ModerationParams &
  NotificationsParams &
  PlanningParams &
  ProjectParams;

/** The screens that open above the tabs for a signed-in user. */
export const areaRoutes: RouteTable<AreaParams> = {
  ...accountRoutes,
  ...chatRoutes,
  ...communityRoutes,
  ...coupleRoutes,
  ...datingRoutes,
  ...deskRoutes,
  ...invitationRoutes,
  ...lifecycleRoutes,
  ...marketplaceRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationsRoutes,
  ...planningRoutes,
  ...projectRoutes,
};
