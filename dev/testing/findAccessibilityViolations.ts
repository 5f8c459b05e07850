import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Host components whose role the platform derives from their type. */
const INPUT_TYPES = ['TextInput', 'RCTSwitch'];

function isInput(element: ReactTestInstance): boolean {
  return INPUT_TYPES.includes(String(element.type));
}

function isControl(element: ReactTestInstance): boolean {
  if (typeof element.type !== 'string') {
    return false;
  }
  // Pressable passes onClick to its host View; Text keeps onPress.
  const { onClick, onPress, accessible } = element.props;
  return (
    (isInput(element) || Boolean(onClick ?? onPress)) &&
    accessible !== false &&
    !isHiddenFromAccessibility(element)
  );
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

function describeViolations(control: ReactTestInstance): string[] {
  const { props } = control;
  const role = isInput(control)
    ? control.type
    : (props.role ?? props.accessibilityRole);
  const label =
    props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(control);
  return role && label
    ? []
    : [`Control with role "${role ?? ''}" and label "${label}"`];
}

/** Describes each control on the screen that lacks a role or a label. */
export function findAccessibilityViolations(): string[] {
  return screen.UNSAFE_root.findAll(isControl).flatMap(describeViolations);
}
