export const settings = {
  widgets: {
    title: 'Haltes in widgets',
    count: '{{count}} van {{maxCount}}',
    defaultStop:
      'Zolang je geen halte kiest, tonen de widgets je eerste favoriet: {{stopName}}.',
    explanation: 'Sleep om de volgorde van je favorieten te wijzigen.',
    rowLabel: '{{stopName}} in widgets, plaats {{position}} van {{count}}',
    position: '{{stopName}}, plaats {{position}} van {{count}}',
    moveUp: 'Verplaats omhoog',
    moveDown: 'Verplaats omlaag',
    limitReached:
      'Er passen {{count}} haltes in de widgets. Zet er eerst een uit.',
  },
  data: {
    title: 'Gegevens',
    clearRecentStops: 'Recente haltes wissen',
    clearRecentStopsText: 'Ook opgeslagen vertrektijden en Dichtbij',
    recentStopsCleared: 'Recente haltes gewist',
    clearRecentSearches: 'Zoekgeschiedenis wissen',
    recentSearchesCleared: 'Zoekgeschiedenis gewist',
    clearCorrections: 'Aangepaste adressen wissen',
    correctionCount_one: '{{count}} adres van een contact',
    correctionCount_other: '{{count}} adressen van contacten',
    correctionsCleared: 'Aangepaste adressen gewist',
    nothingToClear: 'Niets om te wissen',
  },
  privacy: 'Geen account, geen advertenties, geen tracking.',
  version: 'Zometeen {{version}}',
  attribution: {
    title: 'Bronvermelding',
    disclaimer:
      'De reisinformatie komt van een externe aanbieder. Zometeen is niet verbonden aan die aanbieder of aan een vervoerder. Tijden kunnen afwijken.',
    sourcesTitle: 'Reisinformatie',
    sources: {
      timetable: {
        title: 'Tijden en voertuigposities',
        credit: 'Open data van de vervoerders, via OVapi en openOV (CC0)',
      },
      planner: { title: 'Reisadviezen', credit: 'Berekend met MOTIS' },
      addresses: {
        title: 'Adressen en looproutes',
        credit: '© OpenStreetMap-bijdragers (ODbL)',
      },
      disruptions: { title: 'Storingen en werkzaamheden', credit: 'NS' },
      map: { title: 'Kaart', credit: 'Google Maps' },
    },
    allSources: 'Alle bronnen van de aanbieder',
    linkFailed: 'De pagina is niet te openen',
    licensesTitle: 'Licenties',
    font: 'Lettertype op basis van Pretendard',
    libraryCount_one: '{{count}} opensourcebibliotheek',
    libraryCount_other: '{{count}} opensourcebibliotheken',
  },
} as const;
