import type { moderationOperations } from '../../../src/domain/moderation/operations';
import type { ServerArea } from '../core/serverArea';

export const moderationArea: ServerArea<typeof moderationOperations> = { handlers: {} };
