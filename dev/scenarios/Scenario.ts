import type { Journey } from '../../src/domain/types';
import type {
  FakeServices,
  FakeServicesOptions,
} from '../fakes/createFakeServices';

/** A string matches a complete label or text; a RegExp can match a part. */
export type TextMatcher = string | RegExp;

/** Each step waits until its element is on the screen. */
export type ScenarioStep =
  /**
   * Presses an element by accessibility label or, when no label matches, by
   * text. `index` selects among several matches: 0 by default, -1 for the last.
   */
  | { press: TextMatcher; index?: number }
  /** Replaces the text of the input whose accessibility label matches `into`. */
  | { type: string; into: TextMatcher }
  /** Waits for a label or text, such as data that must load before going offline. */
  | { waitFor: TextMatcher }
  | { run: (services: FakeServices) => void | Promise<void> };

export interface DayState extends Pick<FakeServicesOptions, 'position'> {
  savedJourneys: Journey[];
}

/** A named state of the app, which the preview and Jest reach through the real screens. */
export interface Scenario extends FakeServicesOptions {
  /** A unique camelCase name: the `scenario` parameter and the screenshot's file name. */
  name: string;
  description: string;
  /** Adds sample data that depends on the time at which the preview starts. */
  createDayState?: (now: number) => DayState;
  steps?: ScenarioStep[];
  /** Text or a label that is on the screen once the state is reached. */
  expectedText: TextMatcher;
}
