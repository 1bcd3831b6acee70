import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createApi } from '../src/api/createApi';
import { initializeFirebase } from '../src/api/firebase';
import type { Services } from '../src/context/ServicesContext';
import type { Device } from '../src/services/Device';
import { getOrigin, HOST, PROJECT_ID, type Ports } from './addresses';
import { createLocalMediaStore, createLocalPushService } from './standIns/clientStandIns';

/** The app's services against the emulators and stand-ins, for the browser and phone debug entries. */
export function createDevServices(
  device: Device,
  persistence: Persistence,
  ports: Ports,
): Services {
  const firebase = initializeFirebase({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(firebase.auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);

  return {
    api: createApi(firebase),
    device,
    mediaStore: createLocalMediaStore(getOrigin(ports.standIns)),
    pushService: createLocalPushService(getOrigin(ports.standIns)),
    siteUrl: getOrigin(ports.hosting),
    supportEmail: 'hotro@haiho.example',
  };
}
