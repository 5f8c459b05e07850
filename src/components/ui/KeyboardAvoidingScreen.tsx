import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/**
 * The root of a screen with a text field. It ends above the keyboard on both
 * platforms, since Android does not resize an edge-to-edge window.
 */
export function KeyboardAvoidingScreen({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={[styles.screen, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
