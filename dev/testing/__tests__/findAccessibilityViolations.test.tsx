import { render } from '@testing-library/react-native';
import { Pressable, Switch, TextInput } from 'react-native';
import { findAccessibilityViolations } from '../findAccessibilityViolations';

test.each([
  [0, 'a labelled button', <Pressable role="button" aria-label="Sluiten" />],
  [1, 'a button without a label', <Pressable role="button" />],
  [1, 'a Pressable without a role', <Pressable aria-label="Sluiten" />],
  [1, 'a TextInput without a label', <TextInput />],
  [1, 'a Switch without a label', <Switch />],
])(
  'findAccessibilityViolations finds %i in %s',
  (expectedCount, _description, element) => {
    render(element);

    expect(findAccessibilityViolations()).toHaveLength(expectedCount);
  },
);
