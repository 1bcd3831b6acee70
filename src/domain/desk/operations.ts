import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { projectIdInputSchema } from '../project/operations';
import { fileSchema, idSchema } from '../schemas';

export type DeskErrorCode = 'giftAmountTooSmall' | 'goldUnreadable' | 'nothingToPrint';

export const printLayoutSchema = z.enum(['guestList', 'tableCards']);

export type PrintLayout = z.infer<typeof printLayoutSchema>;

export const deskOperations = {
  'desk.createPdf': {
    input: projectIdInputSchema.extend({ ceremonyId: idSchema, layout: printLayoutSchema }),
    output: fileSchema,
    timeoutMs: 60_000,
  },
} satisfies OperationGroup;
