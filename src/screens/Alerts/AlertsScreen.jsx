import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AlertsSummary from '../../components/alerts/AlertsSummary';
import LogEntryRow from '../../components/alerts/LogEntryRow';
import Choices from '../../components/common/Choices';
import EmptyState from '../../components/common/EmptyState';
import MutedText from '../../components/common/MutedText';
import VirtualList from '../../components/common/VirtualList';
import Page from '../../components/layout/Page';
import { GAP, GUTTER } from '../../config/layout';
import { useAlertLog } from '../../hooks/alerts/useAlertLog';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import { useNow } from '../../hooks/useNow';
import { dayTitle } from '../../utils/alerts/log';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'critical', label: 'Critical' },
  { value: 'threshold', label: 'Panels' },
  { value: 'installation', label: 'Alarms' },
];

export default function AlertsScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const { rows, panelIds, hasEntries, newIds } = useAlertLog(filter);
  const padding = usePagePadding();
  const now = useNow();

  function renderRow({ item: { day, entry } }) {
    if (!entry) {
      return (
        <MutedText role="heading" variant="titleSmall" style={styles.day}>
          {dayTitle(day, now)}
        </MutedText>
      );
    }
    const { panelId } = entry;
    const openPanel = () => navigation.navigate('PanelDetail', { panelId });
    return (
      <LogEntryRow
        entry={entry}
        isNew={newIds.has(entry.id)}
        onPress={panelIds.has(panelId) ? openPanel : undefined}
      />
    );
  }

  return (
    <Page title="Alerts">
      <VirtualList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ entry }) => (entry ? 'entry' : 'day')}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlertsSummary
              now={now}
              onReconnect={() => navigation.navigate('Connect')}
            />
            {hasEntries && (
              <Choices
                label="Show"
                options={FILTERS}
                value={filter}
                onChange={setFilter}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          hasEntries ? (
            <EmptyState
              icon="filter-variant"
              title="Nothing of this kind"
              message="Choose All to see the whole log."
            />
          ) : (
            <EmptyState
              icon="bell-check-outline"
              title="No alerts yet"
              message="Alarms and crossed limits appear here. Edit a panel to switch its alert on."
            />
          )
        }
        contentContainerStyle={padding}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
  day: { paddingTop: GUTTER, paddingBottom: 8, fontWeight: '700' },
});
