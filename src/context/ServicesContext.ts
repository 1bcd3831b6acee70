import type { Api } from '../api/Api';
import type { Device } from '../services/Device';
import type { MediaStore } from '../services/MediaStore';
import type { PushService } from '../services/PushService';
import { createRequiredContext } from './createRequiredContext';

/** What an entry hands to `App`. A feature whose optional service is missing is unavailable. */
export type Services = {
  api: Api;
  device: Device;
  mediaStore?: MediaStore;
  pushService?: PushService;
  /** The Hosting origin, without a trailing slash. */
  siteUrl: string;
  supportEmail: string;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export function useDevice(): Device {
  return useServices().device;
}
