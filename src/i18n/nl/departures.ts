export const departures = {
  searchLabel: 'Zoek een halte of station',
  favourites: 'Favorieten',
  recentStops: 'Recent bekeken',
  welcome: {
    title: 'Wanneer gaat de volgende?',
    text: 'Zoek je halte en tik op de ster. Dan zie je hier meteen de vertrektijden.',
    action: 'Haltes in de buurt',
  },
  noFavourites: {
    title: 'Nog geen favorieten',
    text: 'Open een halte en tik op de ster.',
  },
  summary: {
    loading: 'Vertrektijden worden geladen',
    noDepartures: 'Voorlopig geen vertrekken',
    noFilteredDepartures: 'Voorlopig geen vertrekken van jouw lijnen',
    failed: 'Vertrektijden niet geladen',
    lineFilter: 'Mijn lijnen',
  },
  favourite: {
    add: 'Toevoegen aan favorieten',
    remove: 'Verwijderen uit favorieten',
    added: 'Toegevoegd aan je favorieten',
    removed: 'Favoriet verwijderd',
    limitReached: 'Je hebt al {{count}} favorieten. Verwijder er eerst een.',
  },
  board: {
    allModes: 'Alle',
    showAllModes: 'Toon alle vervoerswijzen',
    planJourney: 'Plan een reis',
    loadLater: 'Latere ritten',
    pagingError: {
      failed: 'Latere ritten zijn niet geladen.',
      offline: 'Voor latere ritten heb je verbinding nodig.',
    },
    emptyTitle: {
      departures: 'Geen vertrekken',
      arrivals: 'Geen aankomsten',
    },
    emptyText: 'Voor deze halte staan voorlopig geen ritten gepland.',
    emptyModeTitle: {
      departures: 'Geen vertrekken voor deze vervoerswijze',
      arrivals: 'Geen aankomsten voor deze vervoerswijze',
    },
    emptyModeText: 'Misschien rijdt hier wel ander vervoer.',
  },
  options: {
    open: 'Meer opties',
    planFrom: {
      stop: 'Plan vanaf deze halte',
      station: 'Plan vanaf dit station',
    },
    planTo: { stop: 'Plan naar deze halte', station: 'Plan naar dit station' },
    favouriteHint: 'Daarna kun je je eigen lijnen kiezen',
  },
  lineFilter: {
    title: 'Alleen mijn lijnen',
    explanation:
      'Geldt voor je favorieten, widgets en horloge. Op de halte zelf zie je altijd alles.',
    allLines: 'Alle lijnen',
    selectedCount: '{{count}} gekozen',
  },
} as const;
