import type { deskOperations } from '../../../src/domain/desk/operations';
import type { ServerArea } from '../core/serverArea';
import { createDeskPdf } from './createDeskPdf';

/** Arrivals and gifts are synced collections, which the project and planning areas write and delete. */
export const deskArea: ServerArea<typeof deskOperations> = {
  handlers: { 'desk.createPdf': createDeskPdf },
};
