import { memo } from 'react';
import Sortable from 'react-native-sortables';
import { useDragSorting } from '../../hooks/arrange/useDragSorting';
import PanelTile from './PanelTile';

/** One block's tiles, sorted by drag. */
function TileGrid({ block, sizes, scrollRef, markedId, onPlace, onMove }) {
  const { panels, start, total } = block;
  const sorting = useDragSorting(scrollRef, (panelId, index) => {
    const panel = panels.find(({ id }) => id === panelId);
    onPlace(panel, start + index);
  });

  return (
    <Sortable.Grid
      {...sorting}
      // A tile cannot be dropped in another section, so it does not go there.
      overDrag="horizontal"
      columns={sizes.columns}
      data={panels}
      renderItem={({ item, index }) => (
        <PanelTile
          panel={item}
          index={start + index}
          count={total}
          size={sizes.tile}
          isMarked={item.id === markedId}
          onPlace={onPlace}
          onMove={onMove}
        />
      )}
    />
  );
}

export default memo(TileGrid);
