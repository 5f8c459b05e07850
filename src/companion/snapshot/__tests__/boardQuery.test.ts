import { createFavourite } from '../../../../dev/testing/factories';
import { createBoardRequest, createFavouriteQuery } from '../boardQuery';

const tram = { mode: 'tram', line: '2', destination: 'Nieuw Sloten' };

test.each([
  [40, []],
  [120, [tram]],
])(
  'createBoardRequest requests %i rows of every mode for lineFilter %j',
  (rowCount, lineFilter) => {
    const query = createFavouriteQuery(createFavourite({ lineFilter }));
    expect(createBoardRequest(query)).toMatchObject({ mode: null, rowCount });
  },
);
