export const HOST = '127.0.0.1';
/** The `demo-` prefix stops the Firebase CLI and SDKs from reaching a real project. */
export const PROJECT_ID = 'demo-haiho';

export type Ports = Record<
  | 'app'
  | 'hosting'
  | 'standIns'
  | 'auth'
  | 'firestore'
  | 'functions'
  | 'firestoreSocket'
  | 'hub'
  | 'logging'
  | 'eventarc'
  | 'tasks',
  number
>;

export function getPorts(offset: number): Ports {
  const base = 7100 + offset;
  return {
    app: base,
    hosting: base + 1,
    standIns: base + 2,
    auth: base + 3,
    firestore: base + 4,
    functions: base + 5,
    firestoreSocket: base + 6,
    hub: base + 7,
    logging: base + 8,
    eventarc: base + 9,
    tasks: base + 10,
  };
}

export function getOrigin(port: number, host: string = HOST): string {
  return `http://${host}:${port}`;
}
