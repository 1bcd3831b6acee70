import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useZodForm } from '../../../components/form/useZodForm';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { contentFieldsSchema } from '../../../domain/invitation/content';
import {
  THEME_COLORS,
  themeIdSchema,
  THEMES,
  type ThemeChoice,
} from '../../../domain/invitation/themes';
import { CardThumbnail } from '../CardThumbnail';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';

const stepSchema = contentFieldsSchema.pick({ themeId: true, colorId: true });

export function ThemeStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { draft } = builder.invitation;
  const form = useZodForm(stepSchema, draft);
  const [selectedThemeId, selectedColorId] = useWatch({
    control: form.control,
    name: ['themeId', 'colorId'],
  });

  function selectTheme({ themeId, colorId }: ThemeChoice): void {
    form.setValue('themeId', themeId, { shouldDirty: true });
    form.setValue('colorId', colorId, { shouldDirty: true });
  }

  return (
    <StepForm builder={builder} form={form}>
      <Row
        isWrapping
        gap="none"
        role="radiogroup"
        aria-label={t('builderStep.theme')}
        style={styles.themes}
      >
        {themeIdSchema.options.map(themeId => {
          const isSelected = themeId === selectedThemeId;
          const colorId = isSelected ? selectedColorId : THEMES[themeId].colorIds[0];
          return (
            <Touchable
              key={themeId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectTheme({ themeId, colorId })}
              style={[styles.theme, isSelected && styles.selectedTheme]}
            >
              <CardThumbnail
                themeId={themeId}
                colorId={colorId}
                groomName={draft.groom.shortName}
                brideName={draft.bride.shortName}
              />
              <AppText variant="label" color={isSelected ? 'primaryOnTint' : 'ink'} isCentered>
                {t(`cardTheme.${themeId}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldFrame label={`${t('builder.color')}: ${t(`cardColor.${selectedColorId}`)}`}>
        <Row isWrapping gap="md" role="radiogroup" aria-label={t('builder.color')}>
          {THEMES[selectedThemeId].colorIds.map(colorId => (
            <Touchable
              key={colorId}
              role="radio"
              aria-label={t(`cardColor.${colorId}`)}
              aria-checked={colorId === selectedColorId}
              onPress={() => selectTheme({ themeId: selectedThemeId, colorId })}
              style={[styles.swatch, { backgroundColor: THEME_COLORS[colorId] }]}
            >
              {colorId === selectedColorId && <Check size={sizes.icon} color={colors.white} />}
            </Touchable>
          ))}
        </Row>
      </FieldFrame>
    </StepForm>
  );
}

const styles = StyleSheet.create({
  themes: { alignItems: 'stretch', marginHorizontal: -spacing.xs, rowGap: spacing.sm },
  theme: {
    width: '33.3%',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTheme: { borderColor: colors.primary, backgroundColor: colors.tint },
  swatch: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
