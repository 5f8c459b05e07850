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

/** The argument of the script function that reads one response. Documents are unparsed. */
export interface ResponseScriptInput {
  nowEpochSeconds: number;
  configurationJson: string;
  /** `WidgetRequest.key` */
  key: string;
  body: string;
}

export interface ResponseScriptOutput {
  /** A BoardSnapshot or DisruptionSummary. */
  partJson: string;
  /** The ExtensionResponse to store under `storeKey`. Null for a stop that is gone. */
  responseJson: string | null;
  storeKey: string;
}

/** The argument of the script function that joins the parts into a WidgetSnapshot. */
export interface SnapshotScriptInput {
  configurationJson: string;
  snapshotJson?: string | null;
  /** Maps `WidgetRequest.key` to its `partJson`. A failed request has none. */
  partJsons: Record<string, string | undefined>;
}

/** A parsed download of the extension, which the app moves into its own cache. */
export interface ExtensionResponse<Value> {
  version: number;
  /** `WidgetRequest.key` */
  key: string;
  value: Value;
  receivedAt: number;
}
