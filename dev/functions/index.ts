import { siteUrl, standInsUrl } from '../environment';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServerStandIns } from '../standIns/serverStandIns';

export const { api, requestPhoneCode, verifyPhoneCode, invitation } = createFunctions(
  createServerStandIns(standInsUrl),
  siteUrl,
);
