import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { CARD_RADIUS, GAP } from '../../config/layout';
import { useServices } from '../useRuntime';

const idOf = item => item.id;

/**
 * The props that every `Sortable.Grid` here shares. `onPlace(id, index)` comes
 * when a drag has changed the order.
 */
export function useDragSorting(scrollableRef, onPlace) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isStill = useReducedMotion();

  return {
    keyExtractor: idOf,
    rowGap: GAP,
    columnGap: GAP,
    scrollableRef,
    activeItemScale: isStill ? 1 : 1.04,
    inactiveItemOpacity: 0.7,
    activationAnimationDuration: 150,
    dropAnimationDuration: 200,
    enableActiveItemSnap: false,
    itemEntering: null,
    itemExiting: null,
    showDropIndicator: true,
    dropIndicatorStyle: {
      flex: 1,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderRadius: CARD_RADIUS,
      borderColor: colors.accent,
      backgroundColor: 'transparent',
    },
    onDragStart: () => haptics.tap(),
    onOrderChange: () => haptics.tap(),
    onDragEnd({ key, fromIndex, toIndex }) {
      if (toIndex !== fromIndex) {
        onPlace(key, toIndex);
      }
    },
  };
}
