import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GUTTER, READABLE_WIDTH, TOUCH_TARGET } from '../../config/layout';
import Tappable from '../common/Tappable';

/** The Energy screen's views, as tabs under the hero's title or beside it. */
export default function EnergyTabs({ names, shown, onChange, isInBar }) {
  const { colors } = useTheme();

  return (
    <View style={isInBar ? styles.inBar : styles.frame}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: GUTTER, paddingBottom: 14 },
  inBar: { flex: 1.5, paddingRight: 8 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    borderRadius: 20,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: 20,
  },
  name: { fontWeight: '700' },
});
