import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { LINE_HEIGHT, UNIT_SCALE, fitText } from '../../utils/fitText';

/**
 * A panel's number, as large as fits `width` by `height`. Its unit follows it,
 * or with `unitBelow`, a font size, stands under it.
 */
export default function Readout(props) {
  const { width, height, unitBelow = 0 } = props;
  return (
    <View style={[styles.box, { width, height: height + unitBelow }]}>
      <Digits {...props} />
    </View>
  );
}

// Renders for every changed value, so it holds nothing but plain text.
function Digits({ selectView, width, height, unitBelow, align, inks }) {
  const { text, unit } = useSelector(
    state => selectView(state).shown,
    shallowEqual,
  );
  const unitAfter = unitBelow ? '' : unit;
  const { fontSize, lines } = fitText(
    { text, unit: unitAfter },
    { width, height },
  );
  const lineHeight = Math.floor(fontSize * LINE_HEIGHT);

  return (
    <>
      <Text
        allowFontScaling={false}
        numberOfLines={Math.floor(height / lineHeight)}
        style={[
          styles.number,
          { fontSize, lineHeight, textAlign: align, color: inks.number },
        ]}
      >
        {lines.join('\n')}
        {unitAfter ? (
          <Unit
            text={` ${unit}`}
            size={fontSize * UNIT_SCALE}
            color={inks.muted}
          />
        ) : null}
      </Text>
      {unitBelow && unit ? (
        <Unit text={unit} size={unitBelow} color={inks.muted} isBelow />
      ) : null}
    </>
  );
}

const Unit = memo(function UnitText({ text, size, color, isBelow }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={isBelow ? 1 : undefined}
      style={[styles.unit, isBelow && styles.below, { fontSize: size, color }]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  number: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  unit: { fontWeight: '500' },
  below: { marginTop: -3, textAlign: 'center' },
});
