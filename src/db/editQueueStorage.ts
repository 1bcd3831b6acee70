import { compact } from 'es-toolkit';
import { z } from 'zod';
import { editSchema } from '../domain/edits/edit';
import { errorDetailsSchema } from '../domain/errors';
import { idSchema } from '../domain/schemas';
import { getAccountPrefix, readValues, removeValues, writeValues } from './storage';

/** Pads a sequence number so that key order is queue order. */
const SEQUENCE_DIGITS = 12;

const queuedEditSchema = z.object({
  sequence: z.number().int(),
  projectId: idSchema,
  edit: editSchema,
  /** The name of the edited item, kept for when the item is no longer readable. */
  label: z.string(),
  /** Null while the edit waits to be sent. */
  refusal: errorDetailsSchema.nullable(),
});

export type QueuedEdit = z.infer<typeof queuedEditSchema>;

export async function readQueuedEdits(userId: string): Promise<QueuedEdit[]> {
  return compact(await readValues(getQueuePrefix(userId), queuedEditSchema));
}

export function writeQueuedEdits(userId: string, entries: QueuedEdit[]): Promise<void> {
  return writeValues(entries.map(entry => [getEntryKey(userId, entry), entry]));
}

export function removeQueuedEdits(userId: string, entries: QueuedEdit[]): Promise<void> {
  return removeValues(entries.map(entry => getEntryKey(userId, entry)));
}

function getQueuePrefix(userId: string): string {
  return `${getAccountPrefix(userId)}edits/`;
}

function getEntryKey(userId: string, { sequence }: QueuedEdit): string {
  return getQueuePrefix(userId) + String(sequence).padStart(SEQUENCE_DIGITS, '0');
}
