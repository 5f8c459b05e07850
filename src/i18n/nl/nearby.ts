export const nearby = {
  stopCount_one: '{{count}} halte binnen {{radius}}',
  stopCount_other: '{{count}} haltes binnen {{radius}}',
  locating: 'Locatie bepalen…',
  searchStop: 'Zoek een halte',
  devicePosition: 'Jouw locatie',
  recenter: 'Centreer op jouw locatie',
  spokenWalk_one: '{{count}} minuut lopen',
  spokenWalk_other: '{{count}} minuten lopen',
  empty: {
    title: 'Geen haltes in de buurt',
    text: 'Er ligt geen halte of station op loopafstand.',
  },
  approximatePosition:
    'Je locatie is niet precies, dus afstanden kunnen afwijken.',
  enablePrecisePosition: 'Zet exacte locatie aan',
} as const;
