import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDragSorting } from '../../hooks/arrange/useDragSorting';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import SectionRow from './SectionRow';

/** The sections, sorted by drag. `panelsOf` maps each one's id to its panels. */
export default function SortableSections({
  sections,
  panelsOf,
  onPlace,
  onRename,
  onDelete,
}) {
  const padding = usePagePadding();
  const scrollRef = useAnimatedRef();
  const sorting = useDragSorting(scrollRef, (sectionId, index) => {
    const section = sections.find(({ id }) => id === sectionId);
    onPlace(section, index);
  });

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={padding}>
      <Sortable.Grid
        {...sorting}
        customHandle
        overDrag="vertical"
        data={sections}
        renderItem={({ item, index }) => (
          <SectionRow
            section={item}
            panelCount={panelsOf.get(item.id).length}
            index={index}
            count={sections.length}
            onPlace={to => onPlace(item, to)}
            onRename={() => onRename(item)}
            onDelete={() => onDelete(item)}
          />
        )}
      />
    </Animated.ScrollView>
  );
}
