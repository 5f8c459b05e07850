import { createStopResult } from '../../../src/domain/search/searchResults';
import { createLocationLabel } from '../../../src/domain/places/stop';
import type { SearchResult, StreetAddress } from '../../../src/domain/types';
import {
  ADDRESSES_BY_TOWN,
  POINTS_OF_INTEREST_BY_TOWN,
  SHOP_BRANCHES,
  STREETS_BY_TOWN,
} from './data/addresses';
import type { PointRow } from './data/types';
import { STOPS } from './network';

function createPointResult(
  category: SearchResult['category'],
  town: string,
  [name, lat, lon]: PointRow,
  address: StreetAddress | null,
): SearchResult {
  const label = createLocationLabel(name, town);
  return {
    category,
    name,
    town,
    location: { label, type: 'address', lat, lon, stopId: null },
    stop: null,
    address,
  };
}

export const ADDRESS_RESULTS = Object.entries(ADDRESSES_BY_TOWN).flatMap(
  ([town, rows]) =>
    rows.map(([street, houseNumber, postcode, lat, lon]) =>
      createPointResult(
        'address',
        town,
        [`${street} ${houseNumber}`, lat, lon],
        { street, houseNumber, postcode },
      ),
    ),
);

const STREET_RESULTS = Object.entries(STREETS_BY_TOWN).flatMap(([town, rows]) =>
  rows.map(([street, lat, lon]) =>
    createPointResult('street', town, [street, lat, lon], {
      street,
      houseNumber: null,
      postcode: null,
    }),
  ),
);

const POINT_OF_INTEREST_RESULTS = Object.entries(
  POINTS_OF_INTEREST_BY_TOWN,
).flatMap(([town, rows]) =>
  rows.map(row => createPointResult('pointOfInterest', town, row, null)),
);

const BRANCH_RESULTS = SHOP_BRANCHES.map(([qualifier, lat, lon]) => ({
  ...createPointResult(
    'pointOfInterest',
    'Amsterdam',
    ['HEMA', lat, lon],
    null,
  ),
  qualifier,
}));

/** In ranking order; STOPS starts with the stations. */
export const SEARCH_RESULTS = [
  ...STOPS.map(createStopResult),
  ...ADDRESS_RESULTS,
  ...STREET_RESULTS,
  ...POINT_OF_INTEREST_RESULTS,
  ...BRANCH_RESULTS,
];
