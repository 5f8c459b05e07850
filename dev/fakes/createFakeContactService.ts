import type { Contact, ContactService } from '../../src/services';
import { SAMPLE_CONTACTS } from './sampleContacts';

export interface FakeContactService extends ContactService {
  setContacts(contacts: Contact[]): void;
  /** While `isFailing`, getContacts rejects. */
  setReadsFailing(isFailing: boolean): void;
}

export function createFakeContactService(): FakeContactService {
  let contacts = SAMPLE_CONTACTS;
  let areReadsFailing = false;
  return {
    async getContacts() {
      if (areReadsFailing) {
        throw new Error('Simulated error of getContacts');
      }
      return contacts;
    },
    setContacts(value) {
      contacts = value;
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
  };
}
