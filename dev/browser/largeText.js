import { useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import TextAncestorContext from 'react-native-web/dist/exports/Text/TextAncestorContext';

const DEFAULT_FONT_SIZE = 14;

function scaleOf(
  { allowFontScaling = true, maxFontSizeMultiplier },
  fontScale,
) {
  return allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
}

function useScaledStyle(props, fontScale) {
  const inheritsSize = useContext(TextAncestorContext);
  const style = StyleSheet.flatten([
    !inheritsSize && { fontSize: DEFAULT_FONT_SIZE },
    props.style,
  ]);
  const scaled = ['fontSize', 'lineHeight']
    .filter(key => typeof style[key] === 'number')
    .map(key => [key, style[key] * scaleOf(props, fontScale)]);
  return [props.style, Object.fromEntries(scaled)];
}

function scaleComponent(Component, fontScale) {
  const { render } = Component;
  Component.render = function ScaledText(props, ref) {
    return render({ ...props, style: useScaledStyle(props, fontScale) }, ref);
  };
}

function reportScale(fontScale) {
  const update = () => {
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.get('screen').fontScale = fontScale;
  };
  update();
  Dimensions.addEventListener('change', update);
}

/**
 * The phone's text size setting. react-native-web has none, so this patches
 * its components. Call it before the first render.
 */
export function scaleText(fontScale) {
  reportScale(fontScale);
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
}
