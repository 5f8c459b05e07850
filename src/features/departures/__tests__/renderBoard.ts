import { screen } from '@testing-library/react-native';
import { createBoardLink } from '../../../../dev/scenarios/departures';
import { createStop } from '../../../../dev/testing/factories';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import type { BoardRequest } from '../../../services/TravelProvider';
import type { Board } from '../../../domain/types';

interface RenderBoardOptions extends RenderAppOptions {
  /** Replaces the fake provider's timetable. */
  getBoard?: (request: BoardRequest) => Partial<Board>;
}

/** Opens Leidseplein's board unless `link` is given, and records board requests. */
export async function renderBoard({
  getBoard,
  ...options
}: RenderBoardOptions = {}) {
  const app = await renderApp({
    link: createBoardLink('leidseplein'),
    ...options,
    configure(services) {
      const spy = jest.spyOn(services.travelProvider, 'getDepartures');
      if (getBoard) {
        spy.mockImplementation(async request => ({
          stop: createStop(),
          departures: [],
          notices: [],
          endTime: null,
          ...getBoard(request),
        }));
      }
      options.configure?.(services);
    },
  });
  const getDepartures = jest.mocked(app.services.travelProvider.getDepartures);
  return {
    ...app,
    /** Returns the screens' requests since the previous call. */
    takeRequests() {
      const requests = getDepartures.mock.calls.map(([request]) => request);
      getDepartures.mockClear();
      return requests;
    },
  };
}

export function getRows() {
  return screen.queryAllByLabelText(/^(Bus|Tram|Metro|Veer) \S+ (naar|uit) /);
}

export function getRowLabels(): string[] {
  return getRows().map(row => row.props.accessibilityLabel);
}
