import { getCountedDisruptions } from '../../../src/domain/disruptions/disruptions';
import { replayRecording } from '../replayRecording';

function getAfternoonTime(date) {
  return Date.parse(`${date}T16:05:00+02:00`);
}

function replayDisruptions(date) {
  return replayRecording(
    'disruptions',
    `disruptions/${date}.json`,
    async provider => (await provider.getDisruptions('active')).disruptions,
    getAfternoonTime(date),
  );
}

test('2025-05-27 gives its four entries, the calamity as plain text', async () => {
  expect(await replayDisruptions('2025-05-27')).toMatchObject([
    {
      type: 'disruption',
      title: 'Geen treinen door een seinstoring',
      section: 'Zwolle – Almelo',
      start: '2025-05-27T11:34:12.000Z',
      phases: [{ location: 'Tussen Heino en Raalte' }],
    },
    {
      isAnnouncement: true,
      start: null,
      text: expect.stringMatching(/^[^<>]+\n\nDoorgaande reizigers[^<>]+$/),
    },
    {
      type: 'works',
      section: 'Groningen – Leer',
      end: '2025-12-13T22:59:00.000Z',
    },
    {
      type: 'works',
      phases: [
        {
          additionalTravelTime: expect.stringContaining('30 minuten'),
          advices: [expect.any(String)],
        },
      ],
    },
  ]);
});

test.each([
  ['2025-05-27', 1],
  ['2026-10-14', 5],
])('%s counts %i disruptions', async (date, expectedCount) => {
  expect(
    getCountedDisruptions(
      await replayDisruptions(date),
      getAfternoonTime(date),
    ),
  ).toHaveLength(expectedCount);
});
