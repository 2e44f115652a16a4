import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Tappable from '../common/Tappable';

const LONG_PRESS = [{ name: 'longpress', label: 'Arrange panels' }];

/**
 * The outside of a panel, which says its value to a screen reader. Its children
 * come from above, so they do not render again when the value changes.
 */
export default function PanelButton({
  panel,
  selectView,
  testID,
  onPress,
  onLongPress,
  ...props
}) {
  const spoken = useSelector(state => selectView(state).spoken);
  if (!onPress) {
    return <View accessible accessibilityLabel={spoken} {...props} />;
  }

  const hold = onLongPress && (() => onLongPress(panel));
  return (
    <Tappable
      testID={testID}
      accessibilityLabel={spoken}
      accessibilityActions={hold && LONG_PRESS}
      onAccessibilityAction={hold}
      onPress={() => onPress(panel)}
      onLongPress={hold}
      {...props}
    />
  );
}
