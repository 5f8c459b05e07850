import Contacts from 'react-native-contacts';
import type { Contact, ContactService, PostalAddress } from '../services';

// Contrary to the library's types, Android omits every empty field.
function convertAddress(
  address: Partial<Contacts.PostalAddress>,
): PostalAddress {
  const {
    street = '',
    postCode = '',
    city = '',
    formattedAddress = '',
  } = address;
  const isStructured = Boolean(street || postCode || city);
  return {
    street: (isStructured ? street : formattedAddress)
      .trim()
      .replace(/\s*\n\s*/g, ', '),
    postcode: postCode.trim(),
    town: city.trim(),
  };
}

// Only Android provides displayName.
function getContactName(contact: Contacts.Contact): string {
  const personName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return contact.displayName || personName || contact.company || '';
}

function convertContact(contact: Contacts.Contact): Contact {
  return {
    id: contact.recordID,
    name: getContactName(contact),
    postalAddresses: contact.postalAddresses.map(convertAddress),
  };
}

export const nativeContactService: ContactService = {
  async getContacts() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(convertContact);
  },
};
