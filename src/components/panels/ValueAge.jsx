import { StyleSheet, Text } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/formatTime';

/** How long ago a value that is not live was measured. */
export default function ValueAge({ at, color, maxScale }) {
  const now = useNow();
  return (
    <Text maxFontSizeMultiplier={maxScale} style={[styles.age, { color }]}>
      {formatAge(at, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  age: { fontSize: 11 },
});
