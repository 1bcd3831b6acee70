import type { marketplaceOperations } from '../../../src/domain/marketplace/operations';
import type { ServerArea } from '../core/serverArea';

export const marketplaceArea: ServerArea<typeof marketplaceOperations> = { handlers: {} };
