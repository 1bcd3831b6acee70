import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { dismissWelcomeCard, isWelcomeCardDismissed } from '../../db/welcomeCard';
import { useAppSelector } from '../../store/hooks';
import { useProjects } from '../../store/projectHooks';

/** The card shows until the user has a project or dismisses it. */
export function useWelcomeCard(): { isVisible: boolean; dismissCard(): Promise<void> } {
  const { userId } = useSession();
  const isProjectListLoaded = useAppSelector(state => state.projects.isListLoaded);
  const hasProject = useProjects().length > 0;
  // True until storage has been read, so that a dismissed card never flashes.
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    void isWelcomeCardDismissed(userId).then(setIsDismissed);
  }, [userId]);

  return {
    isVisible: isProjectListLoaded && !hasProject && !isDismissed,
    dismissCard() {
      setIsDismissed(true);
      return dismissWelcomeCard(userId);
    },
  };
}
