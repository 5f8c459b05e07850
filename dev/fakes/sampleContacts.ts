import type { Contact } from '../../src/services';

export const SAMPLE_CONTACTS: Contact[] = [
  { id: 'pharmacy', name: 'Apotheek', postalAddresses: [] },
  {
    id: 'library',
    name: 'Bibliotheek',
    // Android stores an address that was typed on one line in `street`.
    postalAddresses: [
      { street: 'Neude 11, 3512 AE Utrecht', postcode: '', town: '' },
    ],
  },
  {
    id: 'doctor',
    name: 'Huisarts',
    postalAddresses: [
      { street: 'Kerkstraat 40', postcode: '1017 GM', town: 'Amsterdam' },
    ],
  },
  {
    id: 'office',
    name: 'Kantoor',
    postalAddresses: [
      { street: 'Coolsingel 40', postcode: '3011 AD', town: 'Rotterdam' },
      { street: 'Zuidplein 1', postcode: '1077 XV', town: 'Amsterdam' },
    ],
  },
  {
    id: 'sports-club',
    name: 'Sportclub',
    // The fake provider has no match for this address.
    postalAddresses: [
      { street: 'Oude Dijkweg 3', postcode: '', town: 'Haarlem' },
    ],
  },
  {
    id: 'dentist',
    name: 'Tandarts',
    postalAddresses: [
      { street: 'Overtoom 100', postcode: '', town: 'Amsterdam' },
    ],
  },
];
