import {
  getCountedDisruptions,
  getDisruptionPhase,
} from '../../../../src/domain/disruptions/disruptions';
import { parseTestTime } from '../../../testing/factories';
import { createTestProvider } from './requests';

describe.each(['00:00', '09:58', '10:15', '23:59'])('at %s', clockTime => {
  const provider = createTestProvider(clockTime);
  const now = parseTestTime(clockTime);

  test('getDisruptions returns 2 counted disruptions', async () => {
    const disruptions = await provider.getDisruptions('active');

    expect(getCountedDisruptions(disruptions, now)).toMatchObject([
      { section: 'Utrecht Centraal – Gouda' },
      { section: 'Zwolle – Meppel' },
    ]);
  });

  test.each([
    ['active', ['current']],
    ['planned', ['planned', 'planned']],
  ] as const)(
    'getDisruptions for scope %s returns works with phases %j',
    async (scope, expectedPhases) => {
      const disruptions = await provider.getDisruptions(scope);

      const phases = disruptions
        .filter(({ type }) => type === 'works')
        .map(works => getDisruptionPhase(works, now));
      expect(phases).toEqual(expectedPhases);
    },
  );
});
