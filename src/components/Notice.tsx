import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): unknown };
};

/** An inline message. The `danger` tone is announced to screen readers. */
export function Notice({
  message,
  title,
  tone = 'brand',
  icon: Icon,
  action,
}: NoticeProps): ReactElement {
  const { text, background } = tones[tone];
  const isError = tone === 'danger';
  return (
    <Row
      gap="md"
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {Icon && <Icon size={20} color={colors[text]} />}
      <Column gap="none" isFlexible style={styles.text}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText variant="small" color={isError ? 'danger' : 'ink'}>
          {message}
        </AppText>
      </Column>
      {action && <Button variant="text" isCompact {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  text: { paddingVertical: spacing.md },
});
