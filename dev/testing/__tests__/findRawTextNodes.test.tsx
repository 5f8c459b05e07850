import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { findRawTextNodes } from '../findRawTextNodes';

test('findRawTextNodes returns only the strings outside a Text', () => {
  render(
    <View>
      <Text>Vertrek</Text>
      Aankomst
    </View>,
  );

  expect(findRawTextNodes()).toEqual(['Aankomst']);
});
