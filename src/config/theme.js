import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

function buildTheme(paperTheme, navigationTheme, palette) {
  const { raised, background } = palette;
  const elevation = {
    level0: 'transparent',
    level1: raised,
    level2: raised,
    level3: raised,
    level4: raised,
    level5: raised,
  };
  return {
    ...paperTheme,
    roundness: 3,
    colors: { ...paperTheme.colors, ...palette, elevation },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background },
    },
  };
}

export const THEMES = {
  light: buildTheme(MD3LightTheme, DefaultTheme, LIGHT_PALETTE),
  dark: buildTheme(MD3DarkTheme, DarkTheme, DARK_PALETTE),
};
