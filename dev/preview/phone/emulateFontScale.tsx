import { createContext, type ReactElement, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactElement;
}

/** Nested text inherits its parent's limit, as on a phone. */
const ScaleLimitContext = createContext(Infinity);

/**
 * react-native-web has no system font scale. This multiplies the font size and line height of all
 * text as a phone does, honouring `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Object.assign(Dimensions.get('window'), { fontScale });
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const inheritedLimit = useContext(ScaleLimitContext);
      const limit =
        props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || inheritedLimit;
      const scale = Math.min(fontScale, limit);
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return (
        <ScaleLimitContext value={limit}>
          {render({ ...props, style: [props.style, scaledStyle] }, ref)}
        </ScaleLimitContext>
      );
    };
  }
}
