import 'react-native-get-random-values';
import { phonePersistence } from '../../src/api/phonePersistence';
import { phoneDevice } from '../../src/device/phoneDevice';
import { registerApp } from '../../src/device/registerApp';
import { getPorts } from '../addresses';
import { createDevServices } from '../createDevServices';

// The entry of debug builds. It expects `npm run dev` on its default ports.
registerApp(createDevServices(phoneDevice, phonePersistence, getPorts(0)));
