import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../config/layout';
import { bearingTo, metresBetween } from '../../utils/places/geometry';
import { compassPoint, distanceLabel } from '../../utils/places/words';
import MutedText from '../common/MutedText';
import NumberText from '../common/NumberText';
import BearingDial from './BearingDial';

// Any closer, and a bearing shows only the error of the two fixes.
const MIN_METRES_FOR_BEARING = 200;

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
        <BearingDial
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
});
