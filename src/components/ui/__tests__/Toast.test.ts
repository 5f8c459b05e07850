import { Keyboard } from 'react-native';
import { showToast } from '../Toast';

test('showToast dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  showToast({ message: 'Je hebt nog geen verbinding' });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
