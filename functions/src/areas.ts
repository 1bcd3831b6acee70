import { accountArea } from './account';
import { chatArea } from './chat';
import { communityArea } from './community';
import { coupleArea } from './couple';
import { datingArea } from './dating';
import { deskArea } from './desk';
import { invitationArea } from './invitation';
import { marketplaceArea } from './marketplace';
import { mediaArea } from './media';
import { notificationsArea } from './notifications';
import { planningArea } from './planning';
import { projectArea } from './project';
import type { AreaHooks } from './core/serverArea';

export const areaHooks: AreaHooks[] = [
  accountArea,
  chatArea,
  communityArea,
  coupleArea,
  datingArea,
  deskArea,
  invitationArea,
  marketplaceArea,
  mediaArea,
  notificationsArea,
  planningArea,
  projectArea,
];

export const areaHandlers = {
  ...accountArea.handlers,
  ...chatArea.handlers,
  ...communityArea.handlers,
  ...coupleArea.handlers,
  ...datingArea.handlers,
  ...deskArea.handlers,
  ...invitationArea.handlers,
  ...marketplaceArea.handlers,
  ...mediaArea.handlers,
  ...notificationsArea.handlers,
  ...planningArea.handlers,
  ...projectArea.handlers,
};
