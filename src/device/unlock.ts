import ReactNativeBiometrics from 'react-native-biometrics';
import type { Device } from '../services/Device';

// On Android 10 and older the library ignores this option and needs an enrolled biometric.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const requestUnlock: Device['requestUnlock'] = async ({
  prompt,
  cancelLabel,
  passcodeLabel,
}) => {
  try {
    if (!(await biometrics.isSensorAvailable()).available) {
      return 'unavailable';
    }
    // Resolves without success when the user cancels, and rejects on any other failure.
    const { success } = await biometrics.simplePrompt({
      promptMessage: prompt,
      cancelButtonText: cancelLabel,
      fallbackPromptMessage: passcodeLabel,
    });
    return success ? 'passed' : 'cancelled';
  } catch {
    return 'failed';
  }
};
