// react-native-web has a fixed font scale of 1 and ignores the props that limit it.
import { createContext, use, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Nested text inherits `maxFontSizeMultiplier`. */
const MaxScaleContext = createContext(Infinity);

function scaleText(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const maxScale =
      props.allowFontScaling === false
        ? 1
        : props.maxFontSizeMultiplier || use(MaxScaleContext);
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return (
      <MaxScaleContext value={maxScale}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </MaxScaleContext>
    );
  };
}

/** Simulates the phone's text size setting, except for `adjustsFontSizeToFit`. */
export function applyFontScale(fontScale: number): void {
  const updateDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
  for (const component of [Text, TextInput]) {
    scaleText(component as unknown as ForwardRefComponent, fontScale);
  }
}
