import { useSetting } from '../../hooks/useSetting';
import Card from '../common/Card';
import Choices from '../common/Choices';

const THEME_CHOICES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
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
