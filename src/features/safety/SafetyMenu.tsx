import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import type { ReportTarget } from '../../domain/moderation/report';
import { ReportSheet } from './ReportSheet';
import { useSafetyActions, type SafetyTargets } from './useSafetyActions';

export type SafetyMenuTargets = SafetyTargets & { reportTarget?: ReportTarget };

type SafetyMenuProps = SafetyMenuTargets & {
  title: string;
  /** Listed above the safety actions. */
  actions?: SheetAction[];
};

/** The one menu for hiding, muting, blocking and reporting. In a recycled row, key it by the item's id. */
export function SafetyMenu({
  variant,
  ...sheetProps
}: SafetyMenuProps & { variant?: 'plain' | 'outlined' | 'overlay' }): ReactElement {
  const { t } = useTranslation();
  // The sheet listens to the user's markers, so it is mounted only when it is first opened.
  const [state, setState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={t('safety.options', { title: sheetProps.title })}
        onPress={() => setState('open')}
      />
      {state !== 'unmounted' && (
        <SafetySheet
          {...sheetProps}
          isVisible={state === 'open'}
          onClose={() => setState('closed')}
        />
      )}
    </>
  );
}

function SafetySheet({
  title,
  actions = [],
  reportTarget,
  isVisible,
  onClose,
  ...targets
}: SafetyMenuProps & { isVisible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const safetyActions = useSafetyActions(targets);
  const reportActions = reportTarget
    ? [
        {
          label: t('safety.report'),
          icon: Flag,
          isDestructive: true,
          onPress: () => setIsReporting(true),
        },
      ]
    : [];

  return (
    <>
      <ActionSheet
        title={title}
        actions={[...actions, ...safetyActions, ...reportActions]}
        isVisible={isVisible}
        onClose={onClose}
      />
      {reportTarget && (
        <ReportSheet
          target={reportTarget}
          isVisible={isReporting}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
