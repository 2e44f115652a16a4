import { Text } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatValueAge } from '../../utils/formatTime';

/** How long ago a value that is not live was measured. */
export default function ValueAge({ at, color, size = 11, maxScale }) {
  const now = useNow();
  return (
    <Text maxFontSizeMultiplier={maxScale} style={{ color, fontSize: size }}>
      {formatValueAge(at, now)}
    </Text>
  );
}
