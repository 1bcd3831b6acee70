import { z } from 'zod';
import { getOrigin, getPorts } from './addresses';

// Stops Google's auth library from probing for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

/** HAIHO_PORT_OFFSET shifts every port, so that several stacks can run side by side. */
export const portOffset = z.coerce
  .number('HAIHO_PORT_OFFSET must be a number')
  .int()
  .min(0)
  .max(50_000)
  .parse(process.env.HAIHO_PORT_OFFSET ?? 0);
export const ports = getPorts(portOffset);

export const appUrl = getOrigin(ports.app);
export const siteUrl = getOrigin(ports.hosting);
export const standInsUrl = getOrigin(ports.standIns);
export const buildDirectory = `build/dev-${portOffset}`;
export const dataDirectory = `.dev-data/${portOffset}`;
export const sampleSummaryPath = `${dataDirectory}/sample.json`;
