import { createStop } from '../../../../dev/testing/factories';
import { createStationIndex, searchStations } from '../stationSearch';

const GRONINGEN = { lat: 53.21, lon: 6.56 };

const index = createStationIndex(
  [
    ['Utrecht Lunetten', 'utln', 0.1],
    ['Utrecht Centraal', 'ut', 1],
    ['Rotterdam Centraal', 'rtd', 0.8],
    ['Delft Campus', 'dtcp', 0.2],
    ['Delft', 'dt', 0.3],
    ['Delfzijl', 'dz', 0.1, GRONINGEN],
    ["'s-Hertogenbosch", 'ht', 0.5],
    ['Mariënberg', 'mrb', 0.1],
    ['Den Haag HS', 'gv', 0.5],
    ['Den Haag Laan v NOI', 'laa', 0.3],
    ['Alphen a/d Rijn', 'apn', 0.2],
    ['Bergen op Zoom', null, 0.2],
  ].map(([name, code, importance, position]) => ({
    stop: createStop({ name, ...position }),
    code,
    importance,
  })),
);

function searchNames(text, position = null) {
  return searchStations(index, text, position).map(({ name }) => name);
}

test.each([
  ['ut', 'Utrecht Centraal'],
  ['utr', 'Utrecht Centraal'],
  ['utrecht cs', 'Utrecht Centraal'],
  ['RTD', 'Rotterdam Centraal'],
  ['ro', 'Rotterdam Centraal'],
  ['station delft', 'Delft'],
  ['delft stat', 'Delft'],
  ['delft cs', 'Delft'],
  ['delft centraal station', 'Delft'],
  ['den bosch', "'s-Hertogenbosch"],
  ['’s-hertogenbosch', "'s-Hertogenbosch"],
  ['marienberg', 'Mariënberg'],
  ['hollands spoor', 'Den Haag HS'],
  ['laan van noi', 'Den Haag Laan v NOI'],
  ['alphen aan den rijn', 'Alphen a/d Rijn'],
  ['alphen aan', 'Alphen a/d Rijn'],
  ['alphen aan d', 'Alphen a/d Rijn'],
  ['bergenopzoom', 'Bergen op Zoom'],
  ['lunetten', 'Utrecht Lunetten'],
])('searchStations for "%s" lists %s first', (text, expectedName) => {
  expect(searchNames(text)[0]).toBe(expectedName);
});

test.each(['station', '??', 'delft markt'])(
  'searchStations finds nothing for "%s"',
  text => {
    expect(searchNames(text)).toEqual([]);
  },
);

test('searchStations prefers a nearby station to a larger distant one', () => {
  expect(searchNames('delf')[0]).toBe('Delft');
  expect(searchNames('delf', GRONINGEN)[0]).toBe('Delfzijl');
});
