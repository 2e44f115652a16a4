import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { bearingTo, metresBetween } from '../../utils/places/geometry';
import { compassPoint, distanceLabel } from '../../utils/places/words';
import Glyph from '../common/Glyph';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';

const DIAL_SIZE = 72;
// Any closer, and a bearing shows only the error of the two fixes.
const MIN_METRES_FOR_BEARING = 200;

function Dial({ bearing, color }) {
  const { colors } = useTheme();
  const face = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
  };
  return (
    <View aria-hidden style={[styles.dial, face]}>
      <MutedText
        variant="labelSmall"
        allowFontScaling={false}
        style={styles.north}
      >
        N
      </MutedText>
      <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
        <Glyph name="navigation" size={32} color={color} />
      </View>
    </View>
  );
}

/** How far, and which way, the installation's fix lies from the phone's. */
export default function Separation({ phone, installation, speedUnit }) {
  const { colors } = useTheme();
  const isCurrent = phone.isCurrent && installation.isCurrent;
  const metres = metresBetween(phone.position, installation.position);
  const bearing =
    Math.round(bearingTo(phone.position, installation.position)) % 360;
  const hasBearing = metres >= MIN_METRES_FOR_BEARING;
  const color = isCurrent ? colors.onSurface : colors.outOfDate;

  return (
    <View accessible style={styles.row}>
      <View style={styles.words}>
        <NumberText
          variant="displaySmall"
          maxFontSizeMultiplier={1.2}
          style={{ color }}
        >
          {distanceLabel(metres, speedUnit)}
        </NumberText>
        <MutedText>
          {hasBearing
            ? `${compassPoint(bearing)} of you (${bearing}°)`
            : 'about where you are'}
        </MutedText>
        {!isCurrent && <MutedText>Going by the last known position</MutedText>}
      </View>
      {hasBearing && (
        <Dial
          bearing={bearing}
          color={isCurrent ? colors.accent : colors.outOfDate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1 },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: DIAL_SIZE / 2,
    borderWidth: 1,
  },
  north: { position: 'absolute', top: 1 },
});
