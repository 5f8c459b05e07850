import type { DisruptionScope } from '../../../src/services/TravelProvider';
import {
  createLocalTime,
  formatIsoTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../../src/domain/time/time';
import type { Disruption } from '../../../src/domain/types';

type Period = Pick<Disruption, 'start' | 'end'>;

/** Counts from the last full hour that is 15 minutes past, so refreshes within an hour agree. */
function formatRelativeTime(now: number, offsetMinutes: number): string {
  const baseTime = Math.floor((now - 15 * MINUTE_MS) / HOUR_MS) * HOUR_MS;
  return formatIsoTime(baseTime + offsetMinutes * MINUTE_MS);
}

function createWorksPeriod(
  now: number,
  firstDayOffset: number,
  lastDayOffset: number,
): Period {
  return {
    start: formatIsoTime(
      createLocalTime(now, firstDayOffset, { hour: 1, minute: 0 }),
    ),
    end: formatIsoTime(
      createLocalTime(now, lastDayOffset, { hour: 23, minute: 30 }),
    ),
  };
}

function listActiveDisruptions(now: number): Disruption[] {
  return [
    {
      id: 'utrecht-gouda',
      type: 'disruption',
      title: 'Minder treinen door een seinstoring',
      section: 'Utrecht Centraal – Gouda',
      start: formatRelativeTime(now, 12),
      end: formatRelativeTime(now, 150),
      text: 'Tussen Utrecht Centraal en Gouda rijden minder treinen. Je reis kan een half uur langer duren.\n\nMonteurs werken bij Woerden aan het herstel.',
      isAnnouncement: false,
      stationNames: ['Utrecht Centraal', 'Woerden', 'Gouda'],
      alternativeTransport: 'Tussen Woerden en Gouda rijden extra bussen.',
      additionalTravelTime: 'Tot 30 minuten',
      advices: [
        'Neem tussen Utrecht Centraal en Gouda de Intercity.',
        'Plan je reis kort voor vertrek opnieuw.',
      ],
    },
    {
      id: 'zwolle-meppel',
      type: 'disruption',
      title: 'Geen treinen door een defecte bovenleiding',
      section: 'Zwolle – Meppel',
      start: formatRelativeTime(now, -20),
      end: null,
      text: 'Tussen Zwolle en Meppel rijden geen treinen. Het is nog niet bekend hoelang het herstel duurt.',
      isAnnouncement: false,
      stationNames: ['Zwolle', 'Meppel'],
      alternativeTransport: 'Er rijden snelbussen tussen Zwolle en Meppel.',
      additionalTravelTime: 'Ongeveer 60 minuten',
      advices: ['Stel je reis naar Groningen of Leeuwarden uit als dat kan.'],
    },
    {
      id: 'alkmaar-den-helder',
      type: 'works',
      title: 'Minder treinen door werk aan het spoor',
      section: 'Alkmaar – Den Helder',
      ...createWorksPeriod(now, -2, 2),
      text: 'Tussen Alkmaar en Den Helder rijdt één trein per uur.',
      isAnnouncement: false,
      stationNames: ['Alkmaar', 'Heerhugowaard', 'Schagen', 'Den Helder'],
      alternativeTransport: null,
      additionalTravelTime: 'Tot 30 minuten',
      advices: [],
    },
  ];
}

function listPlannedWorks(now: number): Disruption[] {
  return [
    {
      id: 'leiden-haarlem',
      type: 'works',
      title: 'Bussen in plaats van treinen',
      section: 'Leiden Centraal – Haarlem',
      ...createWorksPeriod(now, 1, 2),
      text: 'Tussen Leiden Centraal en Haarlem worden de perrons vernieuwd. Bussen vervangen de Sprinters.',
      isAnnouncement: false,
      stationNames: ['Leiden Centraal', 'Voorhout', 'Hillegom', 'Haarlem'],
      alternativeTransport: 'Er rijden stopbussen langs alle stations.',
      additionalTravelTime: '15 tot 30 minuten',
      advices: ['Je fiets kan niet mee in de bus.'],
    },
    {
      id: 'eindhoven-weert',
      type: 'works',
      title: 'Aangepaste dienstregeling in de avond',
      section: 'Eindhoven Centraal – Weert',
      ...createWorksPeriod(now, 10, 13),
      text: 'Na 21:00 vertrekken de treinen tussen Eindhoven Centraal en Weert op andere tijden.',
      isAnnouncement: false,
      stationNames: ['Eindhoven Centraal', 'Geldrop', 'Weert'],
      alternativeTransport: null,
      additionalTravelTime: null,
      advices: [],
    },
  ];
}

export function getDisruptions(
  scope: DisruptionScope,
  now: number,
): Disruption[] {
  return scope === 'active'
    ? listActiveDisruptions(now)
    : listPlannedWorks(now);
}
