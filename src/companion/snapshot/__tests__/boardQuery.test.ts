import { createFavourite } from '../../../../dev/testing/factories';
import { createBoardRequest, createFavouriteQuery } from '../boardQuery';

test('createBoardRequest requests 185 rows of every mode, also with a line filter', () => {
  const lineFilter = [{ mode: 'tram', line: '2', destination: 'Nieuw Sloten' }];
  const query = createFavouriteQuery(createFavourite({ lineFilter }));
  expect(createBoardRequest(query)).toMatchObject({
    mode: null,
    rowCount: 185,
  });
});

test("createBoardRequest keeps the kind that adds a station's buses and trams", () => {
  const query = createFavouriteQuery(createFavourite({ kind: 'station' }));
  expect(createBoardRequest(query).stop.kind).toBe('station');
});
