import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

/** An icon button on the hero. `label` is what a screen reader says. */
export default function HeroButton({ label, ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors.onHero}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, margin: 0 },
});
