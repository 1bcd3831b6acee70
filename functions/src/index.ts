import { createFunctions } from './createFunctions';

// The release entry. Pass the deployment's mail, sms, media and push adapters; see docs/deploy.md.
export const { api, requestPhoneCode, verifyPhoneCode, invitation, hourlyJobs } = createFunctions(
  {},
);
