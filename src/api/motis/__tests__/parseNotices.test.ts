import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { parseNotices } from '../parseNotices';

function parseAlerts(...alerts) {
  return parseNotices(alerts, parseTestTime('10:00'), parseTestTime('10:30'));
}

test.each([
  [
    'has ended',
    0,
    { start: createIsoTime('08:00'), end: createIsoTime('09:00') },
  ],
  ['starts later', 0, { start: createIsoTime('20:00') }],
  ['starts within the interval', 1, { start: createIsoTime('10:15') }],
  [
    'has the epoch as its open end',
    1,
    { start: createIsoTime('08:00'), end: '1970-01-01T00:00:00Z' },
  ],
])(
  'an alert whose period %s gives %i notices',
  (_name, expectedCount, period) => {
    expect(
      parseAlerts({ headerText: 'Omleiding', communicationPeriod: [period] }),
    ).toHaveLength(expectedCount);
  },
);

test('parseNotices removes the English translation', () => {
  expect(
    parseAlerts({
      headerText: 'Omleiding -- Diversion',
      descriptionText: 'Volg de borden. -- Follow the signs.',
    }),
  ).toEqual([{ title: 'Omleiding', text: 'Volg de borden.' }]);
});

test('parseNotices replaces a truncated header with the description', () => {
  expect(
    parseAlerts({
      headerText: 'Tram 5 stopt hi',
      descriptionText: 'Tram 5 stopt hier niet.',
    }),
  ).toEqual([{ title: 'Tram 5 stopt hier niet.', text: '' }]);
});

test('parseNotices omits repeated, empty and invalid alerts', () => {
  const alert = { headerText: 'Lift defect' };
  expect(parseAlerts(alert, alert, { headerText: '' }, null)).toEqual([
    { title: 'Lift defect', text: '' },
  ]);
});

test('parseNotices sorts the newest alert first', () => {
  const notices = parseAlerts(
    {
      headerText: 'Lift defect',
      impactPeriod: [{ start: createIsoTime('06:00') }],
    },
    {
      headerText: 'Route versperd',
      impactPeriod: [{ start: createIsoTime('09:55') }],
    },
  );
  expect(notices.map(({ title }) => title)).toEqual([
    'Route versperd',
    'Lift defect',
  ]);
});

test.each([
  [
    'Minder ritten| door een storing. --| Fewer services|due to a fault.',
    'Minder ritten door een storing.',
  ],
  ['Halte vervalt|--|Stop closed', 'Halte vervalt'],
  ['Halte vervalt.\n--\nStop closed.', 'Halte vervalt.'],
  ['Halte vervalt.--Stop closed.', 'Halte vervalt.'],
  ['Werk van 10--12 jan', 'Werk van 10--12 jan'],
  ['Oorzaak : Werkzaamheden ;', 'Oorzaak: Werkzaamheden'],
  ['- Omleiding. . Volg de borden.. -', 'Omleiding. Volg de borden.'],
  [
    'Lijn 1 Delft - Den Haag, 20:00-23:00',
    'Lijn 1 Delft - Den Haag, 20:00-23:00',
  ],
])('parseNotices converts %j to %j', (headerText, title) => {
  expect(parseAlerts({ headerText })).toEqual([{ title, text: '' }]);
});
