import type { coupleOperations } from '../../../src/domain/couple/operations';
import type { ServerArea } from '../core/serverArea';

export const coupleArea: ServerArea<typeof coupleOperations> = { handlers: {} };
