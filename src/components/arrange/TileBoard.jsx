import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { GAP } from '../../config/layout';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import { layOutBlocks, tileTop } from '../../utils/tileBlocks';
import BlockHeading, { headingHeightAt } from './BlockHeading';
import { tileSizeAt } from './PanelTile';
import TileGrid from './TileGrid';

/** Scrolling renders the board again only once in this many points. */
const SCROLL_STEP = 200;

function sizesFor(columns, fontScale) {
  const tile = tileSizeAt(fontScale);
  const headingHeight = headingHeightAt(fontScale);
  return { columns, tile, headingHeight, rowHeight: tile.height + GAP };
}

/**
 * The whole dashboard as tiles, opening at the marked one. Only the blocks near
 * the screen are mounted, so it opens as quickly with hundreds of panels.
 */
export default function TileBoard({ dashboard, markedId, onPlace, onMove }) {
  const { height, fontScale } = useWindowDimensions();
  const padding = usePagePadding();
  const scrollRef = useAnimatedRef();
  const sizes = useMemo(
    () => sizesFor(dashboard.columns, fontScale),
    [dashboard.columns, fontScale],
  );
  const blocks = useMemo(
    () => layOutBlocks(dashboard, sizes),
    [dashboard, sizes],
  );
  const [offset, setOffset] = useState(() =>
    Math.max(0, tileTop(blocks, markedId, sizes) - height / 4),
  );
  const hasOpened = useRef(false);

  function openAtMarked() {
    if (!hasOpened.current) {
      hasOpened.current = true;
      scrollRef.current.scrollTo({ y: offset, animated: false });
    }
  }

  function followScroll({ nativeEvent: { contentOffset } }) {
    setOffset(Math.round(contentOffset.y / SCROLL_STEP) * SCROLL_STEP);
  }

  const isNear = block =>
    block.top + block.height > offset - height &&
    block.top < offset + 1.5 * height;

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="tile-board"
      contentContainerStyle={padding}
      scrollEventThrottle={16}
      onScroll={followScroll}
      onContentSizeChange={openAtMarked}
    >
      {blocks.map(block => (
        <View key={block.key} style={{ height: block.height }}>
          <BlockHeading block={block} height={sizes.headingHeight} />
          {block.panels.length > 0 && isNear(block) && (
            <TileGrid
              block={block}
              sizes={sizes}
              scrollRef={scrollRef}
              markedId={markedId}
              onPlace={onPlace}
              onMove={onMove}
            />
          )}
        </View>
      ))}
    </Animated.ScrollView>
  );
}
