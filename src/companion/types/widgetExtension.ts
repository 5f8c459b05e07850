import type { TravellerInterests } from '../../domain/disruptions/disruptionList';
import type { PreparedRequest } from '../../services/TravelProvider';
import type { Favourite } from '../../domain/types';

export interface WidgetRequest extends PreparedRequest {
  key: string;
}

/** Written by the app for the iOS widget extension. Swift reads only `requests`. */
export interface WidgetConfiguration {
  version: number;
  requests: WidgetRequest[];
  favourites: Favourite[];
  interests: TravellerInterests;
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

export interface WidgetScriptOutput {
  snapshotJson: string;
  /** Maps a key of the shared store to an ExtensionResponse. */
  responseJsons: Record<string, string>;
}

/** A parsed download of the extension, which the app moves into its own cache. */
export interface ExtensionResponse<Value> {
  version: number;
  /** `WidgetRequest.key` */
  key: string;
  value: Value;
  receivedAt: number;
}
