export const board = {
  allModes: 'Alle',
  row: {
    track: 'spoor',
    platform: 'perron',
    plannedPlatform: 'was {{plannedPlatform}}',
    via: 'via\u00a0{{stopNames}}',
    spokenNotice: 'met een melding',
    expired: { departures: 'Weg', arrivals: 'Binnen' },
  },
  empty: {
    title: { departures: 'Geen vertrekken', arrivals: 'Geen aankomsten' },
    text: 'Hier staan voorlopig geen ritten gepland.',
    action: 'Plan een reis',
  },
  emptyMode: {
    title: {
      departures: 'Geen vertrekken voor deze vervoerswijze',
      arrivals: 'Geen aankomsten voor deze vervoerswijze',
    },
    text: 'Misschien rijdt hier wel ander vervoer.',
    action: 'Toon al het vervoer',
  },
  emptyLines: {
    title: {
      departures: 'Geen vertrekken van deze lijnen',
      arrivals: 'Geen aankomsten van deze lijnen',
    },
    action: 'Toon alle lijnen',
  },
  emptyCall: {
    title: 'Geen trein die in {{stopName}} stopt',
    action: 'Toon alle treinen',
  },
  searchedUntil: 'We hebben gezocht tot {{time}}.',
  footer: {
    loadLater: 'Latere ritten',
    failed: 'Latere ritten zijn niet geladen.',
    offline: 'Voor latere ritten heb je verbinding nodig.',
    ended: 'Dit zijn alle ritten tot {{time}}.',
    timetableEnded: 'Er staan geen latere ritten in de dienstregeling.',
    continue: 'Verder vanaf {{time}}',
  },
  startTime: {
    title: { departures: 'Vertrek vanaf', arrivals: 'Aankomst vanaf' },
    spokenChip: 'Tijdstip, {{time}}',
    apply: 'Toon ritten vanaf {{time}}',
  },
  lineFilter: {
    title: 'Lijnen en richtingen',
    chip: 'Lijnen',
    selectedCount: '{{count}} gekozen',
    clear: 'Lijnfilter wissen',
    allLines: 'Alle lijnen',
    allDirections: 'Alle richtingen',
    notRunning: 'Geen rit binnen een uur',
    keep: 'Alleen mijn lijnen',
    keepText: 'Onthoud je keuze, ook voor je widgets en horloge',
    keepAsFavouriteText: 'Maak een favoriet die je keuze onthoudt',
  },
  callFilter: {
    title: 'Stopt in…',
    spokenChip: 'Stopt in {{stopName}}',
    clear: 'Stationsfilter wissen',
    searchLabel: 'Zoek een station',
    noResults:
      'Het komende uur stopt daar geen trein vanaf dit station. Plan een reis om te zien waar je overstapt.',
    incomplete:
      'Niet gevonden, maar nog niet alle treinen zijn geladen. Controleer je verbinding.',
  },
  notices: {
    title: 'Meldingen',
    count_one: '{{count}} melding',
    count_other: '{{count}} meldingen',
  },
  options: {
    open: 'Meer opties',
    planFrom: {
      stop: 'Plan vanaf deze halte',
      station: 'Plan vanaf dit station',
    },
    planTo: { stop: 'Plan naar deze halte', station: 'Plan naar dit station' },
  },
  boardingPoints: {
    title: 'Waar stap ik in?',
    text: 'Zie waar elke lijn vertrekt',
    direction: 'Richting {{destination}}',
    empty: 'Zodra hier iets vertrekt, zie je waar je instapt.',
  },
} as const;
