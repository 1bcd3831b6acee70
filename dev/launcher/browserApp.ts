import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import express from 'express';
import { build, createServer, type InlineConfig } from 'vite';
import { HOST } from '../addresses';
import { buildDirectory, portOffset, ports } from '../environment';
import type { AddCleanup } from './runWithCleanup';

// The `.web` extensions select libraries' own browser files. This project has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Several React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const OUTPUT_DIRECTORY = resolve(buildDirectory, 'app');

/** Serves the app with hot reload. Vite runs as middleware, because its own server exits on SIGTERM. */
export async function serveDevelopmentApp(addCleanup: AddCleanup): Promise<void> {
  const server = createHttpServer();
  const vite = await createServer({
    ...createConfig(true),
    server: { middlewareMode: true, hmr: { server } },
  });
  addCleanup(() => vite.close());
  await listenOnAppPort(server.on('request', vite.middlewares), addCleanup);
}

/** Serves a production build, for tests, benchmarks and screenshots. */
export async function serveProductionApp(addCleanup: AddCleanup): Promise<void> {
  await build(createConfig(false));
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  await listenOnAppPort(createHttpServer(app), addCleanup);
}

async function listenOnAppPort(server: Server, addCleanup: AddCleanup): Promise<void> {
  await once(server.listen(ports.app, HOST), 'listening');
  addCleanup(() => server.close().closeAllConnections());
}

function createConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    root: 'dev/browser',
    logLevel: 'error',
    plugins: [react()],
    define: {
      global: 'globalThis',
      __DEV__: String(isDevelopment),
      'import.meta.env.PORT_OFFSET': portOffset,
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    build: {
      outDir: OUTPUT_DIRECTORY,
      emptyOutDir: true,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
}
