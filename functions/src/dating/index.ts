import type { datingOperations } from '../../../src/domain/dating/operations';
import type { ServerArea } from '../core/serverArea';

export const datingArea: ServerArea<typeof datingOperations> = { handlers: {} };
