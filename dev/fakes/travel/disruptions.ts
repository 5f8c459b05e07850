import { parseDisruptionsResponse } from '../../../src/api/disruptions/parseDisruptionsResponse';
import {
  createLocalTime,
  formatIsoTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../../src/domain/time/time';
import { getLocalMoment } from '../../../src/domain/time/timeZone';
import type { DisruptionList } from '../../../src/domain/types';
import { formatClockTime } from '../../../src/i18n/formatTime';
import type { DisruptionScope } from '../../../src/services/TravelProvider';
import {
  createWireEntry,
  createWireTransport,
  createWireWorks,
  type WireEntryOptions,
} from '../../testing/disruptionFactories';

const SATURDAY = 6;

/** Hours since the start of today; 26 is tomorrow at 02:00. */
type HourRange = [startHour: number, endHour: number];

function listDisruptionEntries(now: number): object[] {
  // The last full hour that is 15 minutes past, so that refreshes within an hour agree.
  const baseTime = Math.floor((now - 15 * MINUTE_MS) / HOUR_MS) * HOUR_MS;
  const formatOffset = (minutes: number): string =>
    formatIsoTime(baseTime + minutes * MINUTE_MS);
  const endTime = formatOffset(150);
  return [
    createWireEntry({
      id: 'utrecht-gouda',
      stationNames: ['Utrecht Centraal', 'Woerden', 'Gouda'],
      periods: [[formatOffset(12), endTime]],
      expectedDuration: {
        description: `Dit duurt ten minste tot ${formatClockTime(Date.parse(endTime))} uur.`,
        endTime,
      },
      summaryAdditionalTravelTime: {
        label: 'De extra reistijd kan oplopen tot 30 minuten.',
      },
      advices: ['Plan je reis kort voor vertrek opnieuw.'],
    }),
    createWireEntry({
      id: 'zwolle-meppel',
      stationNames: ['Zwolle', 'Meppel'],
      situation:
        'Tussen Zwolle en Meppel rijden er geen treinen door een defecte bovenleiding.',
      periods: [[formatOffset(-20)]],
      expectedDuration: {
        description: 'Het is nog niet bekend hoe lang dit zal duren.',
      },
      summaryAdditionalTravelTime: {
        label: 'De extra reistijd kan oplopen tot 60 minuten.',
      },
      alternativeTransportTimespans: createWireTransport(
        'Er rijden snelbussen tussen Zwolle en Meppel.',
        {
          Zwolle: 'vanaf de zuidzijde van het station',
          Meppel: 'vanaf het busstation',
        },
      ),
      advices: ['Stel je reis naar Groningen of Leeuwarden uit als dat kan.'],
    }),
  ];
}

function listWorksEntries(now: number): object[] {
  const getTime = (hours: number): number =>
    createLocalTime(now, Math.floor(hours / 24), {
      hour: ((hours % 24) + 24) % 24,
      minute: 0,
    });
  const createWorks = (
    ranges: HourRange[],
    options: WireEntryOptions,
  ): object =>
    createWireWorks({
      isActive: ranges.some(
        ([start, end]) => getTime(start) <= now && now < getTime(end),
      ),
      periods: ranges.map(([start, end]) => [
        formatIsoTime(getTime(start)),
        formatIsoTime(getTime(end)),
      ]),
      ...options,
    });
  // The first Saturday after today, since the fake trains keep running during works.
  const saturday = 24 * (SATURDAY - getLocalMoment(now).day() || 7);

  return [
    createWorks([[-44, 74]], {
      id: 'alkmaar-den-helder',
      stationNames: ['Alkmaar', 'Heerhugowaard', 'Schagen', 'Den Helder'],
      situation:
        'Door werkzaamheden: tussen Schagen en Den Helder rijden er minder treinen.',
    }),
    createWorks([[saturday + 1, saturday + 50]], {
      id: 'leiden-haarlem',
      stationNames: ['Leiden Centraal', 'Voorhout', 'Hillegom', 'Haarlem'],
      summaryAdditionalTravelTime: {
        label: 'De extra reistijd is 15 tot 30 minuten.',
      },
      alternativeTransportTimespans: createWireTransport(
        'Er rijden stopbussen tussen Leiden Centraal, Voorhout, Hillegom en Haarlem.',
        {
          'Leiden Centraal': 'vanaf de achterzijde van het station',
          Haarlem: 'vanaf het Kennemerplein',
        },
      ),
      advices: ['Je fiets kan niet mee in de bus.'],
    }),
    createWorks(
      [-2, 22, 46].map(hour => [hour, hour + 4]),
      {
        id: 'leeuwarden-harlingen',
        stationNames: ['Leeuwarden', 'Franeker', 'Harlingen Haven'],
      },
    ),
    createWorks(
      [8, 15, 22, 29, 36].map(dayCount => [
        saturday + 24 * dayCount + 1,
        saturday + 24 * dayCount + 26,
      ]),
      {
        id: 'eindhoven-weert',
        stationNames: ['Eindhoven Centraal', 'Geldrop', 'Weert'],
        situation:
          'Door werkzaamheden: tussen Eindhoven Centraal en Weert is de dienstregeling aangepast.',
      },
    ),
  ];
}

export function getDisruptions(
  scope: DisruptionScope,
  now: number,
): DisruptionList {
  return parseDisruptionsResponse(
    [...listDisruptionEntries(now), ...listWorksEntries(now)],
    now,
    scope,
  );
}
