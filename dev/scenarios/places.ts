import type { Contact } from '../../src/services';
import type { FakeServicesOptions } from '../fakes/createFakeServices';
import { SAMPLE_CONTACTS } from '../fakes/sampleContacts';
import { getSampleLocation } from '../fakes/travel/sampleData';
import { createOwnPlace } from '../testing/planFactories';
import { COMMUTER } from './commuter';
import type { Scenario, ScenarioStep } from './Scenario';

/** Returns a contact whose address is stored on one line. */
export function createContact(name: string, street: string): Contact {
  return {
    id: name,
    name,
    postalAddresses: [{ street, postcode: '', town: '' }],
  };
}

export function createLargeAddressBook(): Contact[] {
  return Array.from({ length: 5000 }, (_, index) =>
    createContact(
      `Klant ${String(index + 1).padStart(4, '0')}`,
      `Kerkstraat ${(index % 40) + 1}, Amsterdam`,
    ),
  );
}

const OWN_PLACES = [
  ['Sportclub', 'Overtoom 100'],
  ['Oma', 'Markt 87'],
  ['Volkstuin', 'NDSM-plein 28'],
  ['Repetitieruimte Oost', 'Roetersstraat 11'],
  ['Ouders', 'Grote Markt 2'],
  ['Stage', 'Coolsingel 40'],
  ['Koor', 'Domplein 9'],
  ['Atelier', 'Kinkerstraat 150'],
  ['Oppas', 'Biltstraat 50'],
  ['Bieb', 'Neude 11'],
].map(([name, address], index) =>
  createOwnPlace(name, getSampleLocation(address), index),
);

/** The commuter's device with `count` own places. */
export function createOwnPlaceOptions(count: number): FakeServicesOptions {
  const places = [...COMMUTER.userData.places, ...OWN_PLACES.slice(0, count)];
  return { ...COMMUTER, userData: { ...COMMUTER.userData, places } };
}

/** Leaves by a link, because Jest does not render the native back button. */
export const LEAVE_TYPED_NAME_STEPS: ScenarioStep[] = [
  { press: 'Eigen plek toevoegen' },
  { type: 'Koor', into: 'Naam van de plek' },
  {
    run: ({ deepLinkService }) => deepLinkService.openLink('zometeen://saved'),
  },
];

/** Adds a contact with the postcode of Gouda and the town Delft. */
export const CONFLICTING_CONTACT: FakeServicesOptions = {
  configure: ({ contactService }) =>
    contactService.setContacts([
      ...SAMPLE_CONTACTS,
      createContact('Kaaswinkel', 'Markt 1, 2801 JG Delft'),
    ]),
};

export const CORRECT_CONTACT_STEPS: ScenarioStep[] = [
  { press: 'Contacten' },
  { press: /^Kaaswinkel/ },
  { press: /^Markt 1, Adres, Gouda/ },
  { waitFor: 'Naar, Markt 1, Gouda' },
];

const ownPlaceScenarios: Scenario[] = [
  {
    ...createOwnPlaceOptions(10),
    name: 'ownPlaceChipsScrolling',
    description: 'Ten own places scroll sideways',
    expectedText: 'Bieb',
  },
  {
    ...createOwnPlaceOptions(10),
    name: 'ownPlaceLimit',
    description: 'The Places editor with ten own places',
    steps: [{ press: 'School instellen' }, { press: 'School, Nog geen adres' }],
    expectedText: /^Je hebt al 10 eigen plekken/,
  },
  {
    name: 'ownPlaceNew',
    description: 'A new own place',
    steps: [{ press: 'Eigen plek toevoegen' }],
    expectedText: 'Gebruik huidige locatie',
  },
  {
    name: 'ownPlaceWithoutName',
    description: 'The chosen address stays while the name is missing',
    steps: [
      { press: 'Eigen plek toevoegen' },
      { type: 'neude 11', into: 'Zoek een adres of halte' },
      { press: 'Neude 11' },
    ],
    expectedText: 'Geef deze plek een naam.',
  },
  {
    name: 'ownPlaceDiscard',
    description: 'Leaving with a typed name asks first',
    steps: LEAVE_TYPED_NAME_STEPS,
    expectedText: 'Plek niet bewaren?',
  },
  {
    ...createOwnPlaceOptions(2),
    name: 'ownPlaceEdit',
    description: 'An own place can be renamed, moved or cleared',
    steps: [{ press: 'Instellingen' }, { press: /^Sportclub, Overtoom/ }],
    expectedText: 'Plek wissen',
  },
];

const editorScenarios: Scenario[] = [
  {
    ...COMMUTER,
    name: 'placesEditor',
    description: 'The Places editor, opened from the empty School chip',
    steps: [{ press: 'School instellen' }],
    expectedText: 'Gebruik huidige locatie',
  },
  {
    ...COMMUTER,
    name: 'placesSearch',
    description: 'Search results inside the open card',
    steps: [
      { press: 'School instellen' },
      { type: 'markt', into: 'Zoek een adres of halte' },
    ],
    expectedText: 'Grote Markt 2',
  },
  {
    ...COMMUTER,
    name: 'placesCleared',
    description: 'A cleared place can be restored',
    steps: [{ press: 'School instellen' }, { press: 'Werk wissen' }],
    expectedText: 'Ongedaan maken',
  },
  {
    name: 'placesApproximateLocation',
    description: 'An approximate position is not stored as an address',
    permissions: { location: 'limited' },
    steps: [{ press: 'Thuis instellen' }, { press: 'Gebruik huidige locatie' }],
    expectedText: /niet precies genoeg/,
  },
  {
    name: 'placesOffline',
    description: 'The address of the current position cannot be requested',
    isOffline: true,
    steps: [{ press: 'Thuis instellen' }, { press: 'Gebruik huidige locatie' }],
    expectedText: /^Je adres opzoeken is niet gelukt/,
  },
];

const contactScenarios: Scenario[] = [
  {
    name: 'contactsList',
    description: 'One row per postal address',
    steps: [{ press: 'Contacten' }],
    expectedText: 'Neude 11, Utrecht',
  },
  {
    name: 'contactsLarge',
    description: 'An address book of 5,000 contacts',
    configure: ({ contactService }) =>
      contactService.setContacts(createLargeAddressBook()),
    steps: [{ press: 'Contacten' }],
    expectedText: 'Klant 0001',
  },
  {
    name: 'contactsEmpty',
    description: 'No contact has a postal address',
    configure: ({ contactService }) => contactService.setContacts([]),
    steps: [{ press: 'Contacten' }],
    expectedText: 'Geen contacten met een adres',
  },
  {
    name: 'contactsNoMatch',
    description: 'No contact matches the search text',
    steps: [
      { press: 'Contacten' },
      { waitFor: 'Huisarts' },
      { type: 'bakker', into: 'Zoek een contact' },
    ],
    expectedText: 'Geen contact gevonden',
  },
  {
    name: 'contactsReadError',
    description: 'The address book cannot be read',
    configure: ({ contactService }) => contactService.setReadsFailing(true),
    steps: [{ press: 'Contacten' }],
    expectedText: 'Contacten lezen is niet gelukt',
  },
  {
    name: 'contactsUnresolved',
    description: 'An address without a match, ready to edit',
    steps: [{ press: 'Contacten' }, { press: /^Sportclub/ }],
    expectedText: 'Adres niet gevonden',
  },
  {
    name: 'contactsDoubtfulMatch',
    description: 'An address without a house number lists candidates',
    configure: ({ contactService }) =>
      contactService.setContacts([
        createContact('Kapper', 'Kerkstraat, Amsterdam'),
      ]),
    steps: [{ press: 'Contacten' }, { press: /^Kapper/ }],
    expectedText: 'Of bedoel je',
  },
  {
    ...CONFLICTING_CONTACT,
    name: 'contactsConflict',
    description: 'The traveller chooses when town and postcode disagree',
    steps: [{ press: 'Contacten' }, { press: /^Kaaswinkel/ }],
    expectedText: 'Welk adres bedoel je?',
  },
  {
    ...CONFLICTING_CONTACT,
    name: 'contactsCorrected',
    description: 'A remembered correction, which can be cleared',
    steps: [...CORRECT_CONTACT_STEPS, { press: 'Contacten' }],
    expectedText: 'Aangepast: Markt 1, Gouda',
  },
  {
    name: 'contactsOffline',
    description: 'An address cannot be resolved offline',
    isOffline: true,
    steps: [{ press: 'Contacten' }, { press: /^Huisarts/ }],
    expectedText: 'Je bent offline',
  },
  {
    name: 'contactsDenied',
    description: 'The contacts prompt was declined and can be shown again',
    configure: ({ permissionService }) =>
      permissionService.setPromptResult('contacts', 'requestable'),
    steps: [{ press: 'Contacten' }],
    expectedText: 'Toegang geven',
  },
  {
    name: 'contactsBlocked',
    description: 'Only the system settings can grant contacts access',
    permissions: { contacts: 'blocked' },
    steps: [{ press: 'Contacten' }],
    expectedText: 'Open instellingen',
  },
  {
    name: 'contactsLimited',
    description: 'Only a subset of the contacts is shared',
    permissions: { contacts: 'limited' },
    steps: [{ press: 'Contacten' }, { waitFor: 'Huisarts' }],
    expectedText: 'Meer delen',
  },
  {
    name: 'contactsUnavailable',
    description: 'The device offers no contacts',
    permissions: { contacts: 'unavailable' },
    steps: [{ press: 'Contacten' }],
    expectedText: 'Contacten niet beschikbaar',
  },
];

export const placesScenarios: Scenario[] = [
  ...editorScenarios,
  ...ownPlaceScenarios,
  ...contactScenarios,
];
