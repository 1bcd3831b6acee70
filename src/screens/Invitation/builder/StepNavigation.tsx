import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useActionAfterClose } from '../../../components/useActionAfterClose';
import { sizes } from '../../../constants/theme';
import { BUILDER_STEPS, type BuilderStep } from './useBuilder';

type StepNavigationProps = {
  step: BuilderStep;
  isDisabled?: boolean;
  onOpenStep(step: BuilderStep): unknown;
};

export function StepProgress({ step, isDisabled, onOpenStep }: StepNavigationProps): ReactElement {
  const { t } = useTranslation();
  const index = BUILDER_STEPS.indexOf(step);
  const previousStep = BUILDER_STEPS[index - 1];
  const label = t('builder.progress', { position: index + 1, total: BUILDER_STEPS.length });
  return (
    <Row gap="md" style={styles.progress}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <Column isFlexible>
        <ProgressBar label={label} fraction={(index + 1) / BUILDER_STEPS.length} />
      </Column>
      {previousStep && (
        <Button
          isCompact
          variant="text"
          label={t('builder.previousStep')}
          isDisabled={isDisabled}
          onPress={() => onOpenStep(previousStep)}
        />
      )}
    </Row>
  );
}

/** A header button that jumps to any other step. */
export function StepMenu({ step, isDisabled, onOpenStep }: StepNavigationProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  const { closeAndRun, onHidden } = useActionAfterClose(closeMenu);
  return (
    <>
      <IconButton
        variant="outlined"
        icon={ListOrdered}
        label={t('builder.allSteps')}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('builder.allSteps')}
        isVisible={isOpen}
        onClose={closeMenu}
        onHidden={onHidden}
      >
        <Column gap="none">
          {BUILDER_STEPS.map((option, index) => (
            <ListRow
              key={option}
              title={`${index + 1}. ${t(`builderStep.${option}`)}`}
              titleColor={option === step ? 'primary' : undefined}
              onPress={option === step ? undefined : () => closeAndRun(() => onOpenStep(option))}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: sizes.touchTarget } });
