import { range } from 'es-toolkit';
import Star from 'lucide-react-native/icons/star';
import { useState, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { fieldStyles } from '../../src/components/form/FieldFrame';
import { TextField } from '../../src/components/form/TextField';
import { Row } from '../../src/components/Layout';
import { Sheet } from '../../src/components/Sheet';
import { Touchable } from '../../src/components/Touchable';
import { colors, typography } from '../../src/constants/theme';
import { AppError } from '../../src/domain/errors';
import type { Device } from '../../src/services/Device';
import { pickMedia } from './browserFiles';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
};
const DATE_INPUT: CSSProperties = {
  fontSize: 18,
  padding: 12,
  borderRadius: 14,
  border: `1px solid ${colors.inputBorder}`,
};

export const DatePicker: Device['DatePicker'] = ({ mode, title, value, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const [typedValue, setTypedValue] = useState(value);
  return (
    <Sheet title={title} isVisible onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={typedValue}
        onChange={event => setTypedValue(event.target.value)}
        style={DATE_INPUT}
      />
      <Button
        label={t('common.done')}
        isDisabled={!typedValue}
        onPress={() => onConfirm(typedValue)}
      />
    </Sheet>
  );
};

export const PhoneField: Device['PhoneField'] = ({ label, onChange }) => (
  <TextInput
    aria-label={label}
    inputMode="tel"
    onChangeText={onChange}
    style={[fieldStyles.box, typography.body]}
  />
);

export const Gradient: Device['Gradient'] = ({ colors: stops, style, children }) => (
  <View style={style}>
    <div style={{ ...FILL, background: `linear-gradient(${stops.join()})` }} />
    {children}
  </View>
);

export const CachedImage: Device['CachedImage'] = ({ uri, fit = 'cover' }) => (
  <img src={uri} alt="" draggable={false} style={{ ...FILL, objectFit: fit }} />
);

export const VideoPlayer: Device['VideoPlayer'] = ({ uri }) => (
  <video src={uri} controls autoPlay style={FILL} />
);

export const WebPage: Device['WebPage'] = ({ url, title }) => (
  <iframe src={url} title={title} allow="clipboard-write" style={FILL} />
);

/** The shutter opens a file chooser. */
export const PhotoCamera: Device['PhotoCamera'] = ({ renderShutter }) =>
  renderShutter(async () => {
    const [photo] = await pickMedia({ allowsVideo: false, maxCount: 1 });
    return photo ?? Promise.reject(new AppError('unsupportedMedia'));
  });

/** Takes the code's text from a field, on Enter. */
export const CodeScanner: Device['CodeScanner'] = ({ onScan }) => (
  <Card>
    <TextField
      label="QR code text"
      selectTextOnFocus
      onSubmitEditing={event => onScan(event.nativeEvent.text)}
    />
  </Card>
);

export const StarRating: Device['StarRating'] = ({ onChange }) => {
  const [selectedCount, setSelectedCount] = useState(0);
  function selectStars(starCount: number): void {
    setSelectedCount(starCount);
    onChange(starCount);
  }
  return (
    <Row style={styles.stars}>
      {range(1, 6).map(starCount => (
        <Touchable
          key={starCount}
          aria-label={`${starCount}/5`}
          onPress={() => selectStars(starCount)}
        >
          <Star
            size={40}
            color={colors.brand}
            fill={starCount <= selectedCount ? colors.brand : 'none'}
          />
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ stars: { justifyContent: 'center' } });
