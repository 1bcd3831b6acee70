import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { colors, radii, typography } from '../../constants/theme';
import { CODE_LENGTH } from '../../domain/account/credentials';
import { CallStatus } from './CallStatus';
import { useRetryableCall } from './useRetryableCall';

type CodeEntryProps = { onVerify(code: string): Promise<unknown>; onResend(): Promise<unknown> };

const RESEND_DELAY_SECONDS = 30;

/** Code boxes that submit themselves when full, and a timer for sending another code. */
export function CodeEntry({ onVerify, onResend }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<OtpInputRef>(null);
  const call = useRetryableCall();
  const [secondsUntilResend, setSecondsUntilResend] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(
      () => setSecondsUntilResend(seconds => Math.max(0, seconds - 1)),
      1_000,
    );
    return () => clearInterval(timer);
  }, []);

  async function verifyCode(code: string): Promise<void> {
    try {
      await onVerify(code);
    } catch (error) {
      input.current?.clear();
      throw error;
    }
  }

  async function resendCode(): Promise<void> {
    await onResend();
    setSecondsUntilResend(RESEND_DELAY_SECONDS);
  }

  return (
    <Column>
      <OtpInput
        ref={input}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        focusColor={colors.primary}
        onFilled={code => call.startCall(() => verifyCode(code))}
        textInputProps={{ 'aria-label': t('signIn.code') }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {call.isRunning && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      <CallStatus {...call} />
      <Button
        variant="text"
        label={
          secondsUntilResend > 0
            ? t('signIn.resendIn', { seconds: secondsUntilResend })
            : t('signIn.resend')
        }
        isDisabled={secondsUntilResend > 0 || call.isRunning}
        onPress={() => call.startCall(resendCode)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 6 },
  box: {
    flex: 1,
    width: 'auto',
    height: 54,
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
  },
  digit: { ...typography.title, color: colors.ink },
});
