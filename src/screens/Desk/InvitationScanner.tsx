import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { colors, radii } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import { matchScannedCode, type ScanFailure } from '../../domain/desk/scanning';
import type { Guest } from '../../domain/project/collections';

type InvitationScannerProps = {
  guests: readonly Guest[];
  summary: ReactNode;
  /** Ignores codes but keeps the camera running, so that the next guest does not wait for it. */
  isPaused: boolean;
  onMatch(guest: Guest): void;
};

export function InvitationScanner({
  guests,
  summary,
  isPaused,
  onMatch,
}: InvitationScannerProps): ReactElement {
  const { t } = useTranslation();
  const { CodeScanner } = useDevice();
  const [failure, setFailure] = useState<ScanFailure | null>(null);

  function handleScan(text: string): void {
    if (isPaused) {
      return;
    }
    const result = matchScannedCode(text, guests);
    if ('guest' in result) {
      setFailure(null);
      onMatch(result.guest);
    } else {
      setFailure(result.failure);
    }
  }

  return (
    <ScrollContent>
      {summary}
      {failure ? (
        <Notice
          tone="danger"
          title={t(`scanFailure.${failure}`)}
          message={t(`scanFailureHint.${failure}`)}
        />
      ) : (
        <Notice message={t('desk.scanHint')} />
      )}
      <View style={styles.camera}>
        <CodeScanner onScan={handleScan} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    minHeight: 220,
    justifyContent: 'center',
    borderRadius: radii.xl,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
});
