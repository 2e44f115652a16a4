import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useWatchInView } from '../../hooks/discovery/useWatchInView';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import { useScreenSize } from '../../hooks/layout/useScreenSize';
import VirtualList from '../common/VirtualList';
import DeviceFoot from './DeviceFoot';
import DeviceHeading from './DeviceHeading';
import ReadingRow from './ReadingRow';

// `useWatchInView` does the waiting.
const VIEWABILITY = { minimumViewTime: 0 };

// A chart opens out of sight below more rows than this, or on a shorter screen.
const ROWS_ABOVE_A_PREVIEW = 2;
const HEIGHT_FOR_A_PREVIEW = 720;

const idOf = row => row.id;
const typeOf = row => row.type;

/** The rows of `useReadingList`, as a card for each device. */
export default function ReadingList({
  list,
  scan,
  pickLabel,
  onPick,
  header,
  empty,
}) {
  const { rows, added, filters, toggleFold } = list;
  const { background } = useTheme().colors;
  const { paddingHorizontal, paddingBottom } = usePagePadding();
  const isStill = useReducedMotion();
  const { scaledHeight } = useScreenSize();
  const isCramped = scaledHeight < HEIGHT_FOR_A_PREVIEW;
  const scroller = useRef(null);
  const [previewedId, setPreviewedId] = useState(null);
  // A heading must never be left stuck over the filters.
  const [isScrolled, setIsScrolled] = useState(false);
  const onViewableItemsChanged = useWatchInView(rows);
  const headingPlaces = useMemo(() => placesOfDevices(rows), [rows]);

  useEffect(() => {
    scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const preview = useCallback(
    readingId => {
      Keyboard.dismiss();
      setPreviewedId(readingId);
      const index = rows.findIndex(({ id }) => id === readingId);
      const rowsAbove = index - scroller.current.getFirstVisibleIndex();
      if (readingId && (isCramped || rowsAbove > ROWS_ABOVE_A_PREVIEW)) {
        scroller.current.scrollToIndex({
          index,
          viewPosition: 0.2,
          animated: !isStill,
        });
      }
    },
    [rows, isCramped, isStill],
  );

  // Folding hundreds of rows away would leave the owner far down the list.
  function fold({ device, isUnfolded }) {
    const place = rows.indexOf(device);
    if (isUnfolded && place < scroller.current.getFirstVisibleIndex()) {
      scroller.current.scrollToIndex({ index: place });
    }
    toggleFold(device.id);
  }

  function renderRow({ item: row }) {
    return (
      <View style={{ paddingHorizontal, backgroundColor: background }}>
        {row.type === 'device' && <DeviceHeading device={row} />}
        {row.type === 'reading' && (
          <ReadingRow
            reading={row}
            scan={scan}
            isAdded={added.has(row.id)}
            isPreviewed={row.id === previewedId}
            pickLabel={pickLabel}
            onPick={onPick}
            onPreview={preview}
          />
        )}
        {row.type === 'foot' && <DeviceFoot foot={row} onToggle={fold} />}
      </View>
    );
  }

  return (
    <VirtualList
      ref={scroller}
      data={rows}
      keyExtractor={idOf}
      getItemType={typeOf}
      renderItem={renderRow}
      stickyHeaderIndices={isScrolled ? headingPlaces : undefined}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function placesOfDevices(rows) {
  const places = [];
  rows.forEach((row, place) => {
    if (row.type === 'device') {
      places.push(place);
    }
  });
  return places;
}
