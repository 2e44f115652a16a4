import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../config/layout';
import Tappable from '../common/Tappable';

/** The Energy screen's views, as tabs on the hero. */
export default function EnergyTabs({ names, shown, onChange }) {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[styles.tabs, { backgroundColor: colors.heroCard }]}
    >
      {names.map(name => {
        const isShown = name === shown;
        const color = isShown ? colors.hero : colors.onHero;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isShown}
            onPress={() => onChange(name)}
            style={[
              styles.tab,
              isShown && { backgroundColor: colors.onHeroMuted },
            ]}
          >
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.5}
              style={[styles.name, { color }]}
            >
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: 20 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: 20,
  },
  name: { fontWeight: '700' },
});
