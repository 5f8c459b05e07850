import Contacts from 'react-native-contacts';
import { nativeContactService } from '../nativeContactService';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

async function readContact(fields) {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '1', postalAddresses: [], ...fields },
  ]);
  const [contact] = await nativeContactService.getContacts();
  return contact;
}

test('getContacts returns only the id, the name and the postal addresses', async () => {
  const contact = await readContact({
    displayName: 'Bibliotheek',
    phoneNumbers: [{ label: 'work', number: '030' }],
    postalAddresses: [
      { street: 'Neude 11', postCode: '3512 AE', city: 'Utrecht' },
    ],
  });

  expect(contact).toEqual({
    id: '1',
    name: 'Bibliotheek',
    postalAddresses: [
      { street: 'Neude 11', postcode: '3512 AE', town: 'Utrecht' },
    ],
  });
});

test.each([
  [
    'Kantoor Rotterdam',
    { givenName: 'Kantoor', middleName: '', familyName: 'Rotterdam' },
  ],
  ['Tandarts', { givenName: '', familyName: '', company: 'Tandarts' }],
])(
  'getContacts derives the name "%s" without displayName',
  async (expectedName, fields) => {
    expect((await readContact(fields)).name).toBe(expectedName);
  },
);

test('getContacts puts an unstructured address on one line in street', async () => {
  const contact = await readContact({
    postalAddresses: [{ formattedAddress: 'Neude 11\n3512 AE Utrecht\n' }],
  });

  expect(contact.postalAddresses).toEqual([
    { street: 'Neude 11, 3512 AE Utrecht', postcode: '', town: '' },
  ]);
});
