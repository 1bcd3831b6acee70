import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '../constants/theme';
import { LIMITS } from '../domain/limits';
import { IconButton } from './IconButton';
import { Row } from './Layout';

type SearchFieldProps = Omit<TextInputProps, 'onChange'> & {
  label: string;
  value: string;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
};

export function SearchField({
  label,
  value,
  onChange,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.field}>
      <Search size={20} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="secondary"
          label={t('common.clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
