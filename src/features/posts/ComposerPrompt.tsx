import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { colors, sizes, spacing } from '../../constants/theme';
import type { AppParams } from '../../navigation/types';

type ComposerPromptProps = { label: string; destination?: AppParams['NewPost'] };

/** The card above a list of posts that opens the composer. */
export function ComposerPrompt({ label, destination }: ComposerPromptProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('NewPost', destination)} style={styles.card}>
      <Avatar icon={PenLine} size={40} />
      <AppText variant="small" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <ImagePlus size={sizes.icon} color={colors.primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  label: { flex: 1 },
});
