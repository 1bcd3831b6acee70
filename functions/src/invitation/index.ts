import type { invitationOperations } from '../../../src/domain/invitation/operations';
import type { ServerArea } from '../core/serverArea';

export const invitationArea: ServerArea<typeof invitationOperations> = { handlers: {} };
