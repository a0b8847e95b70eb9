import {DefaultTheme, type Theme} from '@react-navigation/native';
import {colors} from '../constants/colors';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.surface},
};
