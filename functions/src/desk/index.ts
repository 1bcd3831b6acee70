import type { deskOperations } from '../../../src/domain/desk/operations';
import type { ServerArea } from '../core/serverArea';

export const deskArea: ServerArea<typeof deskOperations> = { handlers: {} };
