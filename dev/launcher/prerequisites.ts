import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../addresses';
import { ports } from '../environment';

const REQUIRED_PROGRAMS = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
};

export async function checkPrerequisites(): Promise<void> {
  for (const [program, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`"${program}" is not on PATH. Install ${description}.`);
    }
  }
  await Promise.all(Object.values(ports).map(assertPortFree));
}

export function findChromium(): string {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const path = candidates.map(name => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}

async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is in use. Set HAIHO_PORT_OFFSET (for example to 20) to shift all ports.`,
    );
  }
  await once(server.close(), 'close');
}
