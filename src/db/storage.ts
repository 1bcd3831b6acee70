import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { AppError } from '../domain/errors';

/** The prefix of every key that belongs to one account. Signing out removes them all. */
export function getAccountPrefix(userId: string): string {
  return `account/${userId}/`;
}

/** Resolves to undefined when the value is missing, unreadable or damaged. */
export async function readValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return parseValue(await AsyncStorage.getItem(key).catch(() => null), schema);
}

/** Reads all values under `prefix`, in key order. A damaged value is undefined. */
export async function readValues<Value>(
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<(Value | undefined)[]> {
  const entries = await AsyncStorage.multiGet(await listKeys(prefix)).catch(throwStorageError);
  return entries.map(([, text]) => parseValue(text, schema));
}

/** Keep each value under 500 KB: Android cannot read a row larger than about 2 MB. */
export async function writeValues(entries: [key: string, value: unknown][]): Promise<void> {
  if (entries.length > 0) {
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)])).catch(
      throwStorageError,
    );
  }
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return writeValues([[key, value]]);
}

export async function removeValues(keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys).catch(throwStorageError);
  }
}

export async function removeValuesUnder(prefix: string): Promise<void> {
  await removeValues(await listKeys(prefix));
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(throwStorageError);
  return keys.filter(key => key.startsWith(prefix)).sort();
}

function parseValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  const [, json] = attempt(() => JSON.parse(text ?? 'null'));
  return schema.safeParse(json).data;
}

function throwStorageError(): never {
  throw new AppError('storageFailed');
}
