import type { Coordinates } from '../../../src/domain/types';
import type { SAVED_JOURNEYS } from './timetable';

/** The departures widget with the count of the disruptions widget, or the glance. */
export interface ExpectedBoard {
  stopName: string;
  updateText: string;
  /** Always false for the widget, which has no such label. */
  isFavourite: boolean;
  isStale: boolean;
  hasRefreshError: boolean;
  /**
   * For each row, the values that it has of `badge.text`, `destination`, `timeText`,
   * `platform.compactText` and `statusText`, joined by spaces. Without rows, the message.
   */
  lines: string[];
  disruptionCount: number | null;
}

/** A journey and its highlighted step. */
export interface ExpectedJourney {
  updateText: string;
  warningText: string | null;
  stepText: string;
  countdownText: string | null;
  platformText: string | null;
  fallbackText: string | null;
  isAlertDue: boolean;
}

export interface Moment {
  time: string;
  description: string;
  hasBackgroundTime?: true;
  isMotisDown?: true;
  /** The watch reaches neither the phone nor the internet. */
  isWatchOffline?: true;
  skipsGlanceRefresh?: true;
  /** What the watch measures. Without it, the watch has only its last position. */
  position?: Coordinates;
  /** The watch requests an open journey, and reads any other from its state. */
  journey?: { departure: keyof typeof SAVED_JOURNEYS; isOpen: boolean };
  expected: {
    widget: ExpectedBoard;
    glance: ExpectedBoard;
    journey: ExpectedJourney | null;
  };
}

export function createExpectedBoard(
  fields: Partial<ExpectedBoard> &
    Pick<
      ExpectedBoard,
      'stopName' | 'updateText' | 'lines' | 'disruptionCount'
    >,
): ExpectedBoard {
  return {
    isFavourite: false,
    isStale: false,
    hasRefreshError: false,
    ...fields,
  };
}

export function createExpectedJourney(
  fields: Partial<ExpectedJourney> &
    Pick<ExpectedJourney, 'updateText' | 'stepText'>,
): ExpectedJourney {
  return {
    warningText: null,
    countdownText: null,
    platformText: null,
    fallbackText: null,
    isAlertDue: false,
    ...fields,
  };
}
