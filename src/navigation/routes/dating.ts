import { createLockedScreen } from '../../features/lock/LockGate';
import { DatingProfileScreen } from '../../screens/Dating/DatingProfileScreen';
import { DatingScreen } from '../../screens/Dating/DatingScreen';
import { NewIntroductionScreen } from '../../screens/Dating/NewIntroductionScreen';
import type { RouteTable } from '../routeTable';

export type DatingParams = {
  Dating: undefined;
  DatingProfile: undefined;
  NewIntroduction: undefined;
};

export const datingRoutes: RouteTable<DatingParams> = {
  Dating: { path: 'dating', component: createLockedScreen(DatingScreen, 'dating.title') },
  DatingProfile: {
    path: 'dating/profile',
    component: createLockedScreen(DatingProfileScreen, 'dating.title'),
  },
  NewIntroduction: {
    path: 'dating/introduce',
    component: createLockedScreen(NewIntroductionScreen, 'dating.title'),
  },
};
