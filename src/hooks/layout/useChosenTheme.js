import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { THEMES } from '../../config/theme';

export function useChosenTheme() {
  const choice = useSelector(state => state.settings.theme);
  const phoneScheme = useColorScheme();
  const scheme = choice === 'system' ? phoneScheme : choice;
  return scheme === 'dark' ? THEMES.dark : THEMES.light;
}
