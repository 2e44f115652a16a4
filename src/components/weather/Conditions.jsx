import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP, GUTTER } from '../../config/layout';
import { formatNumber } from '../../utils/formatValue';
import { compassPoint } from '../../utils/places/words';
import { convert } from '../../utils/units';
import Glyph from '../common/Glyph';
import NumberText from '../common/NumberText';

const SKIES = {
  clear: { word: 'Clear', icon: 'weather-sunny' },
  partlyCloudy: { word: 'Partly cloudy', icon: 'weather-partly-cloudy' },
  cloudy: { word: 'Cloudy', icon: 'weather-cloudy' },
  rain: { word: 'Rain', icon: 'weather-pouring' },
  snow: { word: 'Snow', icon: 'weather-snowy' },
  fog: { word: 'Fog', icon: 'weather-fog' },
  storm: { word: 'Storm', icon: 'weather-lightning-rainy' },
};
const UNKNOWN_SKY = { word: 'Sky not reported', icon: 'thermometer' };

const amount = (value, unit, ownersUnit) =>
  `${formatNumber(convert(value, unit, ownersUnit))} ${ownersUnit}`;

function windLabel({ windSpeed, windDirection }, speedUnit) {
  const wind = `Wind ${amount(windSpeed, 'm/s', speedUnit)}`;
  return windSpeed > 0 && Number.isFinite(windDirection)
    ? `${wind} from ${compassPoint(windDirection)}`
    : wind;
}

/** A weather report in the owner's units. An old one loses its colour. */
export default function Conditions({ report, units, isOld }) {
  const { colors } = useTheme();
  const { word, icon } = SKIES[report.condition] ?? UNKNOWN_SKY;
  const ink = { color: isOld ? colors.outOfDate : colors.onSurface };

  return (
    <View accessible style={styles.block}>
      <View style={styles.headline}>
        <Glyph
          name={icon}
          size={52}
          color={isOld ? colors.outOfDate : colors.accent}
        />
        <NumberText
          variant="displayMedium"
          maxFontSizeMultiplier={1.2}
          style={ink}
        >
          {amount(report.temperature, '°C', units.temperature)}
        </NumberText>
        <Text variant="titleMedium" style={ink}>
          {word}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="bodyMedium" style={[styles.detail, ink]}>
          {windLabel(report, units.speed)}
        </Text>
        <Text variant="bodyMedium" style={[styles.detail, ink]}>
          {`Humidity ${formatNumber(report.humidity)} %`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
  detail: { flexShrink: 1 },
});
