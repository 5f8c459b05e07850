import { createUpdateTime } from '../payloadTime';

function getEpochSeconds(isoTime) {
  return Date.parse(isoTime) / 1000;
}

describe('createUpdateTime', () => {
  test('returns integer instants and a dated text for after midnight', () => {
    expect(
      createUpdateTime(Date.parse('2027-01-08T23:30:00.750+01:00')),
    ).toEqual({
      epochSeconds: getEpochSeconds('2027-01-08T23:30+01:00'),
      staleEpochSeconds: getEpochSeconds('2027-01-08T23:50+01:00'),
      dayEndEpochSeconds: getEpochSeconds('2027-01-09T00:00+01:00'),
      clockText: '23:30',
      datedText: '8 jan 23:30',
    });
  });

  test.each([
    ['2027-03-28T01:00+01:00', '2027-03-29T00:00+02:00'],
    ['2027-10-31T01:00+02:00', '2027-11-01T00:00+01:00'],
  ])('ends the day of %s at %s', (time, dayEnd) => {
    expect(createUpdateTime(Date.parse(time)).dayEndEpochSeconds).toBe(
      getEpochSeconds(dayEnd),
    );
  });
});
