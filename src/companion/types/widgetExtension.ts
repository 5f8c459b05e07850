import type { PreparedRequest } from '../../services/TravelProvider';
import type { Favourite } from '../../domain/types';

export interface WidgetRequest extends PreparedRequest {
  key: string;
}

/** Written by the app for the iOS widget extension. Swift ignores `favourites`. */
export interface WidgetConfiguration {
  version: number;
  requests: WidgetRequest[];
  favourites: Favourite[];
}

/** The argument of the script that the iOS widget extension runs. */
export interface WidgetScriptInput {
  nowEpochSeconds: number;
  /** The stored documents, unparsed. */
  configurationJson: string;
  snapshotJson?: string | null;
  /** Maps `WidgetRequest.key` to the body of each response with status 200. */
  responseBodies: Record<string, string>;
}
