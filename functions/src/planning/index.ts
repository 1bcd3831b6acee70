import type { planningOperations } from '../../../src/domain/planning/operations';
import type { ServerArea } from '../core/serverArea';

export const planningArea: ServerArea<typeof planningOperations> = { handlers: {} };
