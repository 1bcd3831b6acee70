import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from '../constants/theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.white,
    card: colors.white,
    text: colors.ink,
    border: colors.hairline,
    notification: colors.danger,
  },
};
