import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '../../src/domain/region';
import { requestPhoneCode, verifyPhoneCode } from './account/phoneSignIn';
import { createCallable, getCaller, getCallerAddress } from './core/callable';
import type { ServerContext, ServerServices } from './core/context';
import { executeOperation } from './executeOperation';
import { handleInvitationRequest } from './invitation/handleInvitationRequest';
import { runHourlyJobs } from './runHourlyJobs';

type FunctionName = 'api' | 'requestPhoneCode' | 'verifyPhoneCode' | 'invitation' | 'hourlyJobs';

const OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB' } as const;
const LONG_RUNNING_OPTIONS = { ...OPTIONS, memory: '1GiB', timeoutSeconds: 540 } as const;

export function createFunctions(
  services: ServerServices,
  siteUrl: string = `https://${process.env.GCLOUD_PROJECT}.web.app`,
): Record<FunctionName, HttpsFunction> {
  const app = initializeApp();
  const createContext = (): ServerContext => ({
    db: getFirestore(app),
    auth: getAuth(app),
    services,
    siteUrl,
    now: Date.now(),
  });

  return {
    api: createCallable(LONG_RUNNING_OPTIONS, request =>
      executeOperation(createContext(), getCaller(request), request.data),
    ),
    requestPhoneCode: createCallable(OPTIONS, request =>
      requestPhoneCode(createContext(), getCallerAddress(request), request.data),
    ),
    verifyPhoneCode: createCallable(OPTIONS, request =>
      verifyPhoneCode(createContext(), getCallerAddress(request), request.data),
    ),
    invitation: onRequest(OPTIONS, (request, response) =>
      handleInvitationRequest(createContext(), request, response),
    ),
    hourlyJobs: onSchedule({ ...LONG_RUNNING_OPTIONS, schedule: '0 * * * *' }, () =>
      runHourlyJobs(createContext()),
    ),
  };
}
