import { getCountedDisruptions } from '../../../../src/domain/disruptions/disruptions';
import { parseTestTime } from '../../../testing/factories';
import { createTestProvider } from './requests';

test.each(['00:00', '09:58', '10:15', '23:59'])(
  'getDisruptions returns 2 counted disruptions at %s',
  async clockTime => {
    const { disruptions } =
      await createTestProvider(clockTime).getDisruptions('active');

    expect(
      getCountedDisruptions(disruptions, parseTestTime(clockTime)),
    ).toMatchObject([
      { section: 'Utrecht Centraal – Gouda' },
      { section: 'Zwolle – Meppel' },
    ]);
  },
);

test.each([
  ['01:00', true],
  ['09:58', false],
  ['23:00', true],
])('at %s the night works are active: %s', async (clockTime, isActive) => {
  const { disruptions } =
    await createTestProvider(clockTime).getDisruptions('active');

  expect(disruptions.some(({ id }) => id === 'leeuwarden-harlingen')).toBe(
    isActive,
  );
});
