import type { chatOperations } from '../../../src/domain/chat/operations';
import type { ServerArea } from '../core/serverArea';

export const chatArea: ServerArea<typeof chatOperations> = { handlers: {} };
