import { isPartOfStation } from '../stationArea';

test.each([
  ['Centraal Station', 90, 'Den Haag Centraal', true],
  ['Rijswijk Station', 310, 'Rijswijk', true],
  ['Rotterdam Centraal perron AA', 110, 'Rotterdam Centraal', true],
  ['Naamloze halte', 60, 'Rotterdam Centraal', true],
  ['CS Jaarbeurszijde', 240, 'Utrecht Centraal', true],
  ['Amstelstation', 120, 'Amsterdam Amstel', true],
  ['Hoofdstation', 150, 'Groningen', true],
  ['Leiden Centraal Westzijde', 120, 'Leiden Centraal', true],
  ['Blaak', 80, 'Rotterdam Blaak', true],
  ['Laan van NOI', 70, 'Den Haag Laan v NOI', true],
  ['Airport/Plaza', 120, 'Schiphol Airport', true],
  ['Westvest', 40, 'Delft', true],
  ['Bogaard stadscentrum', 290, 'Rijswijk', false],
  ['Rijswijkseplein', 200, 'Rijswijk', false],
  ['Pompstation', 200, 'Rijswijk', false],
  ['Centraal Museum', 280, 'Utrecht Centraal', false],
  ['Station Noord', 900, 'Utrecht Centraal', false],
])(
  '"%s" at %i m is part of %s: %s',
  (name, meters, stationName, expectedResult) => {
    const station = { name: stationName, lat: 52, lon: 5 };
    const stop = { name, lat: 52 + meters / 111_250, lon: 5 };
    expect(isPartOfStation(stop, station)).toBe(expectedResult);
  },
);
