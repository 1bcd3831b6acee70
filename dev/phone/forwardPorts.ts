import { execa } from 'execa';
import { getPorts } from '../addresses';

// An Android device has its own loopback interface, so the dev stack's ports are forwarded to it.
const { hosting, standIns, auth, firestore, functions } = getPorts(0);
for (const port of [hosting, standIns, auth, firestore, functions]) {
  await execa('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
