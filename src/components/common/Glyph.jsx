import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

/** An icon that only decorates, so screen readers pass it by. */
export default function Glyph({ name, size = 20, color }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={size}
      color={color}
    />
  );
}
