import { clamp } from 'es-toolkit';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import PhoneInput from 'react-native-phone-number-input';
import { AirbnbRating } from 'react-native-ratings';
import { fieldStyles } from '../components/form/FieldFrame';
import { colors, sizes } from '../constants/theme';
import { getCurrentLanguage } from '../i18n';
import type { Device } from '../services/Device';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const MAX_STAR_COUNT = 5;
// The country list declares these through `defaultProps`, which React 19 ignores.
const COUNTRY_PICKER_PROPS = {
  withModal: true,
  withCloseButton: true,
  modalProps: { animationType: 'slide' },
};

/** Parses and formats in the phone's own time zone, so the wall-clock value is not shifted. */
export const DatePicker: Device['DatePicker'] = ({ mode, title, value, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  return (
    <NativeDatePicker
      modal
      open
      theme="light"
      mode={mode}
      title={title}
      locale={getCurrentLanguage()}
      date={moment(value, VALUE_FORMATS[mode]).toDate()}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      onConfirm={date => onConfirm(moment(date).format(VALUE_FORMATS[mode]))}
      onCancel={onCancel}
    />
  );
};

export const PhoneField: Device['PhoneField'] = ({ label, onChange }) => {
  const { t } = useTranslation();
  // The library puts the selected calling code even before a pasted number that has its own.
  const reportNumber = (text: string): void =>
    onChange(text.slice(Math.max(0, text.lastIndexOf('+'))));

  // The second layout shows the calling code; the first one's flag depends on `defaultProps`.
  return (
    <PhoneInput
      layout="second"
      defaultCode="VN"
      placeholder="912 345 678"
      onChangeFormattedText={reportNumber}
      countryPickerProps={COUNTRY_PICKER_PROPS}
      filterProps={{ placeholder: t('signIn.searchCountry') }}
      textInputProps={{
        'aria-label': label,
        autoComplete: 'tel',
        placeholderTextColor: colors.secondary,
      }}
      containerStyle={[fieldStyles.box, styles.phoneField]}
      countryPickerButtonStyle={styles.callingCode}
      textContainerStyle={styles.phoneText}
      textInputStyle={styles.phoneInput}
    />
  );
};

/** The library's stars have no labels, so the wrapper is one adjustable control for screen readers. */
export const StarRating: Device['StarRating'] = ({ onChange }) => {
  const [starCount, setStarCount] = useState(0);

  function selectStars(count: number): void {
    const validCount = clamp(count, 1, MAX_STAR_COUNT);
    setStarCount(validCount);
    onChange(validCount);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={`${starCount}/${MAX_STAR_COUNT}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectStars(starCount + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <AirbnbRating
        count={MAX_STAR_COUNT}
        defaultRating={starCount}
        showRating={false}
        size={40}
        selectedColor={colors.brand}
        onFinishRating={selectStars}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  phoneField: { width: '100%' },
  callingCode: { width: 'auto', height: sizes.control },
  phoneText: { paddingVertical: 0, backgroundColor: colors.transparent },
  phoneInput: { minHeight: sizes.control, color: colors.ink },
});
