import 'react-native-get-random-values';
import { createApi } from './src/api/createApi';
import { initializeFirebase } from './src/api/firebase';
import { phonePersistence } from './src/api/phonePersistence';
import { phoneDevice } from './src/device/phoneDevice';
import { registerApp } from './src/device/registerApp';
import deployment from './deployment.json';

// The release entry. Add the deployment's `mediaStore` and `pushService` here; see docs/deploy.md.
registerApp({
  api: createApi(initializeFirebase(deployment.firebase, phonePersistence)),
  device: phoneDevice,
  siteUrl: deployment.siteUrl,
  supportEmail: deployment.supportEmail,
});
