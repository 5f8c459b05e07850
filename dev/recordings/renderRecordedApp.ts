import { formatIsoTime } from '../../src/domain/time/time';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../testing/renderApp';
import { RECORDING_TIME, type RecordingServer } from './recordingServer';

/** Renders the app at RECORDING_TIME, with the HTTP provider on `server`. */
export function renderRecordedApp(
  server: RecordingServer,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    clockStartTime: formatIsoTime(RECORDING_TIME),
    hasRealTimers: true,
    overrideServices: ({ clock }) => ({
      travelProvider: server.createProvider(clock),
    }),
    ...options,
  });
}
