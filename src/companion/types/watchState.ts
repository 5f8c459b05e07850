import type { Mode, StopReference } from '../../domain/types';
import type { UpdateTime, WidgetSnapshot } from './snapshot';

export interface WatchStop {
  /** The watch sends it back in a board request. */
  stop: StopReference;
  /** The mode whose icon represents the stop. */
  mode: Mode;
  /** The town of a favourite, or the distance of a nearby stop. */
  caption: string | null;
}

export interface WatchJourneyStep {
  /** The step is the next one while start <= now < end. The first starts at 0. */
  startEpochSeconds: number;
  endEpochSeconds: number;
  /** "10:02": the planned time, or the expected time when early. */
  timeText: string;
  /** "+4" */
  delayText: string | null;
  /** "Spoor 7a (was 5)" */
  platformText: string | null;
  hasPlatformChanged: boolean;
  /** "Sprinter naar Zandvoort aan Zee" or "Uitstappen: Haarlem" */
  text: string;
  /** "vanaf Amsterdam Centraal" */
  caption: string | null;
  /** "Rijdt niet", "Stopt niet in Delft" or "Krappe overstap · 1 min" */
  warningText: string | null;
}

export interface WatchJourney {
  id: string;
  /** The destination: "Haarlem". */
  title: string;
  /** "vanaf Rokin" */
  caption: string;
  /** "vr 5 mrt 09:46 – 10:21" */
  timeText: string;
  /** "Dit reisadvies vervalt" or "Overstap waarschijnlijk niet haalbaar" */
  warningText: string | null;
  /** From this instant the journey is in the past. */
  endEpochSeconds: number;
  updatedAt: UpdateTime | null;
  steps: WatchJourneyStep[];
}

/** What the phone pushes and the watch stores. */
export interface WatchState {
  version: number;
  /** The time of the push. */
  updatedAt: UpdateTime;
  favourites: WatchStop[];
  /** In order of departure. */
  journeys: WatchJourney[];
  snapshot: WidgetSnapshot;
}
