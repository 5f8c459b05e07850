import {
  createIsoTime,
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildJourneySteps, findNextStep } from '../journeySteps';

test.each([
  ['09:00', 'depart'],
  ['09:58', 'board'],
  ['10:00:59', 'board'],
  ['10:01', 'alight'],
  ['10:28', 'arrive'],
  ['10:31', undefined],
])('findNextStep at %s returns %s', (now, expectedKind) => {
  const journey = createTestJourney([
    createWalkLeg(),
    createTransitLeg(),
    createWalkLeg(),
  ]);
  expect(findNextStep(journey, parseTestTime(now))?.kind).toBe(expectedKind);
});

test('buildJourneySteps has no alight step before a stay-seated leg', () => {
  const journey = createTestJourney([
    createTransitLeg(),
    createTransitLeg({
      isStaySeated: true,
      depPlanned: createIsoTime('10:28'),
      arrPlanned: createIsoTime('10:50'),
    }),
  ]);
  expect(buildJourneySteps(journey).map(step => step.kind)).toEqual([
    'board',
    'staySeated',
    'alight',
  ]);
});
