import { z } from 'zod';
import { getAccountPrefix, readValue, writeValue } from './storage';

export async function isWelcomeCardDismissed(userId: string): Promise<boolean> {
  return (await readValue(getDismissalKey(userId), z.boolean())) ?? false;
}

export function dismissWelcomeCard(userId: string): Promise<void> {
  return writeValue(getDismissalKey(userId), true);
}

function getDismissalKey(userId: string): string {
  return `${getAccountPrefix(userId)}welcomeCardDismissed`;
}
