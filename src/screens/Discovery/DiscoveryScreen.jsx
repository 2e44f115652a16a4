import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import SearchField from '../../components/common/SearchField';
import NoReadings from '../../components/discovery/NoReadings';
import ReadingFilters from '../../components/discovery/ReadingFilters';
import ReadingList from '../../components/discovery/ReadingList';
import HeroButton from '../../components/layout/HeroButton';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import { useReadingList } from '../../hooks/discovery/useReadingList';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import { useNow } from '../../hooks/useNow';
import { useScan } from '../../hooks/useScan';
import { selectCatalog } from '../../store/slices/catalogs';
import { countOf } from '../../utils/countOf';
import { formatAge } from '../../utils/formatTime';

/** Picks the reading for a new panel, or with `relinkPanelId` for an existing one. */
export default function DiscoveryScreen({ navigation, route }) {
  const panelId = route.params?.relinkPanelId;
  const list = useReadingList();
  const { data: scan, error, isFetching, isPending, refetch } = useScan();
  const scannedAt = useSelector(state => selectCatalog(state).scannedAt);
  const scanAge = formatAge(scannedAt, useNow());
  const { paddingHorizontal } = usePagePadding();
  const isScanning = isFetching || isPending;
  const rescan = () => refetch({ cancelRefetch: false });

  const pick = useCallback(
    readingId =>
      panelId
        ? navigation.popTo('PanelEditor', { panelId, readingId })
        : navigation.navigate('PanelEditor', { readingId }),
    [navigation, panelId],
  );

  const search = (
    <SearchField
      label="Search readings"
      value={list.filters.query}
      onChangeText={query => list.filter({ query })}
    />
  );

  const header = (
    <View style={styles.header}>
      {error && !isScanning && (
        <View style={{ paddingHorizontal }}>
          <Notice tone="warning" action="Try again" onAction={rescan}>
            {error.message}. This list was scanned {scanAge}.
          </Notice>
        </View>
      )}
      <ReadingFilters
        types={list.types}
        filters={list.filters}
        onChange={list.filter}
      />
    </View>
  );

  const noMatch = (
    <View style={{ paddingHorizontal }}>
      <EmptyState
        icon="magnify"
        title="No reading matches"
        message="Try fewer letters, or turn a filter off."
      >
        <ActionButton onPress={list.clearFilters}>
          Show all readings
        </ActionButton>
      </EmptyState>
    </View>
  );

  return (
    <Page
      title={panelId ? 'Choose a reading' : 'System Discovery'}
      subtitle={
        list.hasReadings &&
        `${countOf(list.count, 'reading')} · ${isScanning ? 'scanning…' : `scanned ${scanAge}`}`
      }
      actions={
        <HeroButton
          icon="refresh"
          label="Rescan"
          loading={isScanning}
          onPress={rescan}
        />
      }
      control={list.hasReadings && search}
    >
      {list.hasReadings ? (
        <ReadingList
          list={list}
          scan={scan}
          pickLabel={panelId ? 'Use' : 'Add'}
          onPick={pick}
          header={header}
          empty={noMatch}
        />
      ) : (
        <PageScroll>
          <NoReadings isScanning={isScanning} error={error} onRetry={rescan} />
        </PageScroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 8, gap: 4 },
});
