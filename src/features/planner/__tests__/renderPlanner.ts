import { COMMUTER } from '../../../../dev/scenarios/commuter';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';

/**
 * Renders Plan filled from the current location to Werk. Without a home place,
 * the commute card sends no plan request of its own.
 */
export async function renderPlanner(options: RenderAppOptions = {}) {
  const app = await renderApp({
    permissions: { location: 'granted' },
    userData: {
      places: COMMUTER.userData.places.filter(({ slot }) => slot === 'work'),
    },
    ...options,
  });
  const planSpy = jest.spyOn(app.services.travelProvider, 'planJourney');
  await app.runSteps([{ press: 'Werk' }]);

  async function submitPlan() {
    await app.runSteps([{ press: 'Plan je reis' }]);
    await app.advanceClock(0);
    return planSpy.mock.lastCall?.[0];
  }

  return { ...app, submitPlan };
}
