import {
  createIsoTime,
  createTransitLeg,
  createWalkLeg,
} from '../../../../dev/testing/factories';
import { selectSummaryLegs } from '../legSummary';

const train = createTransitLeg();
const firstWalk = createWalkLeg();
const lastWalk = createWalkLeg();
const shortWalk = createWalkLeg();
const longWalk = createWalkLeg({ depPlanned: createIsoTime('09:50') });

describe('selectSummaryLegs', () => {
  test('keeps a 10-minute transfer walk and omits a 3-minute one', () => {
    expect(
      selectSummaryLegs([train, longWalk, train, shortWalk, train]),
    ).toEqual([train, longWalk, train, train]);
  });

  test('omits the transfer walks of seven legs', () => {
    const legs = [firstWalk, train, longWalk, train, longWalk, train, lastWalk];

    expect(selectSummaryLegs(legs)).toEqual([
      firstWalk,
      train,
      train,
      train,
      lastWalk,
    ]);
  });

  test('keeps both end legs beside four vehicles', () => {
    const legs = [firstWalk, train, train, train, train, lastWalk];

    expect(selectSummaryLegs(legs)).toEqual(legs);
  });

  test('keeps the walk of a journey without vehicles', () => {
    expect(selectSummaryLegs([shortWalk])).toEqual([shortWalk]);
  });
});
