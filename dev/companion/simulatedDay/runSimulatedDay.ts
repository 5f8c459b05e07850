import { SNAPSHOT_KEY, updateCompanions } from '../../../src/companion';
import { convertToEpochSeconds } from '../../../src/companion/snapshot/payloadTime';
import type { WatchPosition } from '../../../src/companion/types';
import { createFavourite, parseTestTime } from '../../testing/factories';
import { createClosedPhone, type ResponseBodies } from '../createClosedPhone';
import type { Moment } from './Moment';
import { MOMENTS } from './moments';
import { createResponseBodies, SAVED_JOURNEYS } from './timetable';

/** What native code receives at one moment, in the order of these fields. */
export interface RecordedMoment extends Pick<
  Moment,
  'description' | 'expected'
> {
  nowEpochSeconds: number;
  /** The phone's shared store. */
  snapshotJson: string | null;
  journeyId: string | null;
  /** Null when the watch does not request the journey. */
  journeyReplyJson: string | null;
  /** Null when no push arrives. */
  stateJson: string | null;
  refreshesGlance: boolean;
  /** Null when the watch measures no new position. */
  position: WatchPosition | null;
  /** For Wear OS. Null when the phone is out of reach. */
  glanceReplyJson: string | null;
  /** For Apple Watch, which downloads its glance. */
  responseBodies: ResponseBodies;
}

/** Runs the phone's side of the day, through the HTTP adapter and the data layer. */
export async function runSimulatedDay(): Promise<RecordedMoment[]> {
  const phone = createClosedPhone({
    favourites: [createFavourite()],
    savedJourneys: Object.values(SAVED_JOURNEYS),
  });
  const { dataLayer } = phone;
  let lastPosition: WatchPosition | null = null;
  let deliveredStateCount = 0;

  function deliverState(): string | null {
    const states = phone.getSentStates().slice(deliveredStateCount);
    deliveredStateCount += states.length;
    return states.at(-1) ?? null;
  }

  async function runMoment(moment: Moment): Promise<RecordedMoment> {
    const { time, journey, isWatchOffline, skipsGlanceRefresh } = moment;
    const nowEpochSeconds = convertToEpochSeconds(parseTestTime(time));
    const responseBodies = createResponseBodies(
      time,
      moment.isMotisDown ?? false,
    );
    const journeyId = journey ? SAVED_JOURNEYS[journey.departure].id : null;
    const position = moment.position
      ? {
          lat: moment.position.lat,
          lon: moment.position.lon,
          epochSeconds: nowEpochSeconds,
        }
      : null;
    lastPosition = position ?? lastPosition;

    phone.setEnvironment(parseTestTime(time), responseBodies);
    if (moment.hasBackgroundTime) {
      await updateCompanions(dataLayer, 'background');
    }
    return {
      description: `${time}: ${moment.description}`,
      nowEpochSeconds,
      snapshotJson: await dataLayer.services.sharedStore.readItem(SNAPSHOT_KEY),
      journeyId,
      journeyReplyJson: journey?.isOpen
        ? await phone.sendWatchRequest({ type: 'journey', journeyId })
        : null,
      stateJson: isWatchOffline ? null : deliverState(),
      refreshesGlance: !skipsGlanceRefresh,
      position,
      glanceReplyJson:
        isWatchOffline || skipsGlanceRefresh
          ? null
          : await phone.sendWatchRequest({
              type: 'glance',
              position: lastPosition,
            }),
      responseBodies: isWatchOffline ? {} : responseBodies,
      expected: moment.expected,
    };
  }

  const recordedMoments: RecordedMoment[] = [];
  for (const moment of MOMENTS) {
    recordedMoments.push(await runMoment(moment));
  }
  dataLayer.queryClient.clear();
  return recordedMoments;
}
