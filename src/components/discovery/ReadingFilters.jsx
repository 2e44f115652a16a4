import { ScrollView, StyleSheet, View } from 'react-native';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import FilterChip from './FilterChip';

export default function ReadingFilters({ types, filters, onChange }) {
  const { paddingHorizontal } = usePagePadding();

  return (
    <View>
      <ScrollView
        horizontal
        role="radiogroup"
        accessibilityLabel="Device type"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, { paddingHorizontal }]}
      >
        <FilterChip
          role="radio"
          label="All devices"
          isOn={filters.service === null}
          onPress={() => onChange({ service: null })}
        />
        {types.map(({ service, typeName, icon }) => (
          <FilterChip
            key={service}
            role="radio"
            label={typeName}
            icon={icon}
            isOn={filters.service === service}
            onPress={() => onChange({ service })}
          />
        ))}
      </ScrollView>
      <View style={[styles.chips, styles.switches, { paddingHorizontal }]}>
        <FilterChip
          role="checkbox"
          label="History only"
          icon="chart-line"
          isOn={filters.onlyHistory}
          onPress={() => onChange({ onlyHistory: !filters.onlyHistory })}
        />
        <FilterChip
          role="checkbox"
          label="Already added"
          icon="check-circle-outline"
          isOn={filters.onlyAdded}
          onPress={() => onChange({ onlyAdded: !filters.onlyAdded })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 8 },
  switches: { flexDirection: 'row', flexWrap: 'wrap' },
});
