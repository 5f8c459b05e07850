import { SAMPLE_CONTACTS } from '../../../../dev/fakes/sampleContacts';
import { createContact } from '../../../../dev/scenarios/places';
import { buildContactEntries, filterContactEntries } from '../contactEntries';

function buildEntries(names: string[]) {
  return buildContactEntries(
    names.map(name => createContact(name, 'Neude 11, Utrecht')),
  );
}

test('buildContactEntries returns one entry per address', () => {
  const officeEntries = buildContactEntries(SAMPLE_CONTACTS).filter(
    ({ name }) => name === 'Kantoor',
  );

  expect(officeEntries.map(entry => entry.addressLabel)).toEqual([
    'Coolsingel 40, Rotterdam',
    'Zuidplein 1, Amsterdam',
  ]);
});

test.each([' ', 'Nederland'])(
  'buildContactEntries omits the address "%s"',
  street => {
    expect(buildContactEntries([createContact('Bakker', street)])).toEqual([]);
  },
);

test('buildContactEntries merges copies of one contact', () => {
  expect(buildEntries(['Bakker', 'Bakker'])).toHaveLength(1);
});

test('buildContactEntries sorts by name, ignoring case and accents', () => {
  expect(
    buildEntries(['Zwembad', 'Éénhoorn', 'bakker']).map(entry => entry.name),
  ).toEqual(['bakker', 'Éénhoorn', 'Zwembad']);
});

test('buildContactEntries labels a contact without a name', () => {
  expect(buildEntries([''])[0].name).toBe('Contact zonder naam');
});

test.each([
  [' CAFE ', ['Café']],
  ['utrecht bak', ['Bakker']],
  ['апт', ['Аптека']],
  ['', ['Bakker', 'Café', 'Аптека']],
])('filterContactEntries for text "%s" returns %j', (text, expectedNames) => {
  const matches = filterContactEntries(
    buildEntries(['Bakker', 'Café', 'Аптека']),
    text,
  );

  expect(matches.map(entry => entry.name)).toEqual(expectedNames);
});

test('filterContactEntries finds Łukasz for "lukasz"', () => {
  const entries = buildEntries(['Łukasz', 'Bakker']);

  expect(filterContactEntries(entries, 'lukasz')).toMatchObject([
    { name: 'Łukasz' },
  ]);
});

test('buildContactEntries distinguishes one address in two towns of one name', () => {
  const entries = buildContactEntries(
    ['2282 AA', '4023 AA', ''].map(postcode =>
      createContact('Bakker', `Kerkstraat 5, ${postcode} Rijswijk`),
    ),
  );

  expect(entries.map(entry => entry.addressLabel)).toEqual([
    'Kerkstraat 5, 2282AA Rijswijk',
    'Kerkstraat 5, 4023AA Rijswijk',
  ]);
});
