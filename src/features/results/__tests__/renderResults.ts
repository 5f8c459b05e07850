import { screen } from '@testing-library/react-native';
import { RESULTS_LINK } from '../../../../dev/scenarios/journeysResults';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { List } from '../../../components/ui';

/** Renders Results from Kerkstraat 1 to Domplein 9. */
export async function renderResults(options: RenderAppOptions = {}) {
  const app = await renderApp({ link: RESULTS_LINK, ...options });
  const planJourney = jest.spyOn(app.services.travelProvider, 'planJourney');
  const listRequests = () => planJourney.mock.calls.map(([request]) => request);
  return { ...app, listRequests };
}

/** The list renders only the rows near its viewport. */
export function listRows() {
  return screen.UNSAFE_getByType(List).props.data;
}
