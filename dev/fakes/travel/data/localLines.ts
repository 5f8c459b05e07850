import type { LineDefinition } from './types';

export const LOCAL_LINES: LineDefinition[] = [
  {
    id: 'utrecht-bus-2',
    mode: 'bus',
    line: '2',
    operator: 'U-OV',
    headwayMinutes: 15,
    timingPoint: { stopId: 'cs-centrumzijde', minutes: [12, 6] },
    stopIds: `cs-centrumzijde vredenburg neude janskerkhof domplein
      museumkwartier`,
    platforms: { 'cs-centrumzijde': ['A3', 'A1'] },
  },
  {
    id: 'utrecht-bus-28',
    mode: 'bus',
    line: '28',
    operator: 'U-OV',
    headwayMinutes: 10,
    timingPoint: { stopId: 'cs-centrumzijde', minutes: [4, 8] },
    stopIds: `cs-centrumzijde vredenburg neude janskerkhof wittevrouwen
      rijnsweerd-noord heidelberglaan p-r-science-park`,
    platforms: { 'cs-centrumzijde': ['A4', 'A1'] },
    notice: {
      title: 'Langere reistijd door wegwerkzaamheden',
      text: 'Bij Wittevrouwen is een rijstrook dicht. De rit kan een paar minuten langer duren.',
    },
  },
  {
    id: 'utrecht-bus-12',
    mode: 'bus',
    line: '12',
    operator: 'U-OV',
    headwayMinutes: 15,
    timingPoint: { stopId: 'cs-centrumzijde', minutes: [7, 2] },
    stopIds: `cs-centrumzijde utrecht-vaartsche-rijn stadion-galgenwaard
      heidelberglaan p-r-science-park`,
    platforms: { 'cs-centrumzijde': ['B1', 'B2'] },
  },
  {
    id: 'rotterdam-metro-a',
    mode: 'metro',
    line: 'A',
    operator: 'RET',
    headwayMinutes: 10,
    timingPoint: { stopId: 'beurs', minutes: [2, 6] },
    stopIds: `delfshaven dijkzigt beurs blaak oostplein kralingse-zoom
      rotterdam-alexander`,
    platforms: { beurs: ['3', '4'] },
  },
  {
    id: 'rotterdam-metro-d',
    mode: 'metro',
    line: 'D',
    operator: 'RET',
    headwayMinutes: 10,
    timingPoint: { stopId: 'beurs', minutes: [0, 4] },
    stopIds: `rotterdam-centraal stadhuis beurs leuvehaven wilhelminaplein
      maashaven slinge`,
  },
  {
    id: 'den-haag-tram-9',
    mode: 'tram',
    line: '9',
    operator: 'HTM',
    headwayMinutes: 10,
    timingPoint: { stopId: 'den-haag-centraal', minutes: [3, 7] },
    stopIds: `wouwermanstraat den-haag-hs bierkade kalvermarkt-stadhuis
      den-haag-centraal korte-voorhout dr-kuyperstraat javabrug
      madurodam circustheater kurhaus scheveningen-noord`,
    platforms: { 'den-haag-centraal': ['E', 'F'] },
  },
];
