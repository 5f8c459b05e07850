import { renderAsync, screen } from '@testing-library/react-native';
import { Suspense, use, useDeferredValue } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '../../../i18n/i18n';
import { ContactList } from '../components/ContactList';
import { buildContactEntries } from '../contactEntries';

const ENTRIES = buildContactEntries(
  ['Anna', 'Anouk', 'Anton'].map(name => ({
    id: name,
    name,
    postalAddresses: [{ street: 'Markt 1', postcode: '', town: 'Delft' }],
  })),
);
const PENDING_PROMISE = new Promise(() => {});

/** Leaves the deferred render of "an" uncommitted, as the next keystroke would. */
function RenderInterruption({ text }) {
  if (useDeferredValue(text) === 'an') {
    use(PENDING_PROMISE);
  }
  return null;
}

function createList(text) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Suspense>
          <ContactList entries={ENTRIES} text={text} />
          <RenderInterruption text={text} />
        </Suspense>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

test('ContactList shows the matches after an interrupted render', async () => {
  jest.useFakeTimers();
  await renderAsync(createList('ann'));

  await screen.rerenderAsync(createList('an'));
  await screen.rerenderAsync(createList('a'));

  expect(screen.getAllByRole('button')).toHaveLength(3);
});
