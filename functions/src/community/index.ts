import type { communityOperations } from '../../../src/domain/community/operations';
import type { ServerArea } from '../core/serverArea';

export const communityArea: ServerArea<typeof communityOperations> = { handlers: {} };
