import { StyleSheet, View } from 'react-native';
import { Switch, Text, useTheme } from 'react-native-paper';
import { GAP, TOUCH_TARGET } from '../../config/layout';
import MutedText from './MutedText';

export default function SwitchRow({ label, description, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.row}>
        <Text
          aria-hidden
          variant="titleMedium"
          onPress={() => onChange(!value)}
          style={styles.label}
        >
          {label}
        </Text>
        <Switch
          accessibilityLabel={label}
          color={colors.accent}
          value={value}
          onValueChange={onChange}
        />
      </View>
      {description ? <MutedText>{description}</MutedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    gap: GAP,
  },
  label: { flex: 1, paddingVertical: 10 },
});
