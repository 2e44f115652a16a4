import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { GUTTER } from '../../config/layout';
import { defaultUnit } from '../../utils/units';
import ReadingPreview from './ReadingPreview';
import ReadingSummary from './ReadingSummary';
import RowButton from './RowButton';

// With less room than this for the words, the buttons move below them.
const NARROWEST_SUMMARY = 110;

function ReadingRow({
  reading,
  scan,
  isAdded,
  isPreviewed,
  pickLabel,
  onPick,
  onPreview,
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { id, device, info, hasHistory } = reading;
  const unit = useSelector(state => defaultUnit(info, state.settings.units));
  const name = `${device.name}, ${info.name}`;
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };

  // The row is not `accessible`: that would hide its buttons from a screen reader.
  return (
    <View
      testID="reading-row"
      role="group"
      aria-label={
        device.name === device.typeName ? name : `${device.typeName}: ${name}`
      }
      style={[styles.row, ground]}
    >
      <View style={styles.line}>
        <ReadingSummary
          reading={reading}
          scan={scan}
          unit={unit}
          isAdded={isAdded}
          style={[styles.summary, { flexBasis: NARROWEST_SUMMARY * fontScale }]}
        />
        <View style={styles.buttons}>
          {hasHistory && (
            <RowButton
              label="Preview"
              hint={`The last 24 hours of ${name}`}
              isExpanded={isPreviewed}
              onPress={() => onPreview(isPreviewed ? null : id)}
            />
          )}
          <RowButton
            isMain
            label={pickLabel}
            hint={name}
            onPress={() => onPick(id)}
          />
        </View>
      </View>
      {isPreviewed && <ReadingPreview readingId={id} unit={unit} />}
    </View>
  );
}

export default memo(ReadingRow);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: 4 },
});
