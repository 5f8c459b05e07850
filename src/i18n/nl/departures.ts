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
    noDeparturesUntil: 'Geen vertrekken tot {{time}}',
    noFilteredDeparturesUntil: 'Geen vertrekken van jouw lijnen tot {{time}}',
    moreDirections: 'Nog {{count}} richtingen',
    fewerDirections: 'Minder richtingen',
    to: 'naar {{destination}}',
    spokenLater: 'daarna {{time}}',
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
} as const;
