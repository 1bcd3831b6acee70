import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { updateUsageCounters } from '../../db/usageCounters';
import { isRatingPromptDue, recordUsage } from '../../domain/account/rating';
import { useIsOnline } from '../../store/hooks';

/** Counts usage, and opens the prompt only at a launch that lands on a tab, before any task has begun. */
export function useRatingPrompt(): { isOpen: boolean; closePrompt(): void } {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const canPrompt = useEffectEvent(() => navigation.isFocused() && isOnline);

  useEffect(() => {
    async function recordLaunch(): Promise<void> {
      const counters = await updateUsageCounters(current =>
        recordUsage(current, 'launch', Date.now()),
      );
      if (isRatingPromptDue(counters, Date.now()) && canPrompt()) {
        await updateUsageCounters(current => ({ ...current, lastPromptedAt: Date.now() }));
        setIsOpen(true);
      }
    }
    recordLaunch().catch(noop);

    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        updateUsageCounters(current => recordUsage(current, 'resume', Date.now())).catch(noop);
      }
    });
    return () => subscription.remove();
  }, []);

  return { isOpen, closePrompt: () => setIsOpen(false) };
}
