import { findActiveJourney } from '../../domain/guidance/guidance';
import {
  buildJourneySteps,
  getAlightingAlertTime,
} from '../../domain/guidance/journeySteps';
import {
  getJourneyDepartureTime,
  getTransitLegKey,
} from '../../domain/journeys/journey';
import { DAY_MS } from '../../domain/time/time';
import type { Journey, TransitLeg } from '../../domain/types';
import type { Unsubscribe } from '../../services/device';
import type { DataLayer } from '../DataLayer';
import { fetchLiveJourney } from './journeyQuery';

interface AlightingAlert {
  journey: Journey;
  leg: TransitLeg;
  time: number;
}

function listAlerts(journey: Journey, now: number): AlightingAlert[] {
  return buildJourneySteps(journey).flatMap(step => {
    const time =
      now < step.endTime ? getAlightingAlertTime(journey, step) : null;
    return step.kind === 'alight' && time !== null
      ? { journey, leg: step.leg, time }
      : [];
  });
}

/** While the app is open, on any screen, calls `onAlert` once before each stop to get off at. */
export function watchAlightingAlerts(
  dataLayer: DataLayer,
  onAlert: (leg: TransitLeg) => void,
): Unsubscribe {
  const { userDataStore } = dataLayer;
  const { clock, appStateMonitor } = dataLayer.services;
  const handledLegKeys = new Set<string>();
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function findNextAlert(): AlightingAlert | undefined {
    if (isStopped || !appStateMonitor.isActive()) {
      return undefined;
    }
    const { savedJourneys } = userDataStore.getState();
    const now = clock.getCurrentTime();
    let nextAlert: AlightingAlert | undefined;
    for (const journey of savedJourneys) {
      const maxTime = nextAlert?.time ?? Infinity;
      // Reading the stops of each later journey would validate them at start-up.
      if (getJourneyDepartureTime(journey) < maxTime) {
        nextAlert =
          listAlerts(journey, now).find(
            ({ leg, time }) =>
              time < maxTime &&
              !handledLegKeys.has(getTransitLegKey(leg)) &&
              findActiveJourney(savedJourneys, Math.max(now, time)) === journey,
          ) ?? nextAlert;
      }
    }
    return nextAlert;
  }

  async function deliverAlert(journey: Journey): Promise<void> {
    // The open screen may not poll the journey. Offline, its stored times decide.
    await fetchLiveJourney(dataLayer, journey).catch(() => journey);
    const alert = findNextAlert();
    if (alert && alert.time <= clock.getCurrentTime()) {
      handledLegKeys.add(getTransitLegKey(alert.leg));
      onAlert(alert.leg);
    }
    scheduleAlert();
  }

  function scheduleAlert(): void {
    clearTimeout(timerId);
    const alert = findNextAlert();
    if (alert) {
      // setTimeout overflows above 2^31 ms.
      const delayMs = Math.min(alert.time - clock.getCurrentTime(), DAY_MS);
      timerId = setTimeout(() => deliverAlert(alert.journey), delayMs);
    }
  }

  const removeStoreListener = userDataStore.subscribe(
    (state, previousState) => {
      if (state.savedJourneys !== previousState.savedJourneys) {
        scheduleAlert();
      }
    },
  );
  const removeAppStateListener = appStateMonitor.addListener(scheduleAlert);
  scheduleAlert();

  return () => {
    isStopped = true;
    clearTimeout(timerId);
    removeStoreListener();
    removeAppStateListener();
  };
}
