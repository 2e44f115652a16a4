import { Pressable, StyleSheet } from 'react-native';

/** A button of any shape that dims while it is pressed. */
export default function Tappable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
