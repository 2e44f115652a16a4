import { useSetting } from '../../hooks/useSetting';
import Card from '../common/Card';
import Choices from '../common/Choices';

const THEME_CHOICES = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export default function ThemeCard() {
  const [theme, setTheme] = useSetting('theme');
  return (
    <Card title="Theme">
      <Choices
        label="Theme"
        options={THEME_CHOICES}
        value={theme}
        onChange={setTheme}
      />
    </Card>
  );
}
