import { createDeparture, parseTestTime } from '../../../dev/testing/factories';
import { SECOND_MS } from '../../domain/time/time';
import {
  createAreaRequest,
  isLaterPageDue,
  listLivePages,
  summarizePage,
} from '../nearby/areaRequests';

const NOW = parseTestTime('09:58');
const POSITION = { lat: 52.01151, lon: 4.3586 };

function createPageSummary(clockTime) {
  return summarizePage(
    { departures: [createDeparture()], endTime: parseTestTime(clockTime) },
    NOW,
  );
}

describe('at a hub', () => {
  const summaries = {
    inner: createPageSummary('10:20'),
    outer: createPageSummary('10:10'),
  };

  test.each([
    [30, ['inner']],
    [60, ['inner', 'outer']],
  ])('a poll %i s after both pages requests %j', (seconds, expectedPages) => {
    expect(listLivePages(summaries, NOW + seconds * SECOND_MS)).toEqual(
      expectedPages,
    );
  });

  test('the later page starts where the outer page ends', () => {
    expect(createAreaRequest('later', summaries, POSITION, NOW).startTime).toBe(
      parseTestTime('10:10'),
    );
  });
});

describe('in a low-frequency area', () => {
  const summaries = { outer: createPageSummary('23:00') };

  test('a poll requests only the outer page', () => {
    expect(listLivePages(summaries, NOW)).toEqual(['outer']);
    expect(isLaterPageDue(summaries, NOW)).toBe(false);
  });

  test('the request shrinks to the rows within TARGET_PERIOD_MS', () => {
    expect(createAreaRequest('outer', summaries, POSITION, NOW).rowCount).toBe(
      31,
    );
  });
});

test('a request does not hold the exact position', () => {
  expect(createAreaRequest('inner', {}, POSITION, NOW).center).toEqual({
    lat: 52.012,
    lon: 4.3584,
  });
});

test.each(['inner', 'outer', 'later'])(
  'the %s page stays under half of the 1,024 rows that MOTIS allows',
  name => {
    expect(createAreaRequest(name, {}, POSITION, NOW).rowCount).toBeLessThan(
      512,
    );
  },
);
