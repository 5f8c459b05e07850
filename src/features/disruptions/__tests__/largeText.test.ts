import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../../../dev/testing/renderApp';

beforeAll(() =>
  Dimensions.set({
    window: { ...Dimensions.get('window'), width: 320, fontScale: 2 },
  }),
);

test('with large text, a row names its type', async () => {
  await renderApp({ link: 'zometeen://disruptions' });

  expect(screen.getByLabelText(/^Storing, Zwolle/)).toHaveTextContent(
    /Storing · Sinds/,
  );
});
