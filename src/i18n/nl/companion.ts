export const companion = {
  noFavourites: 'Kies een favoriete halte in Zometeen',
  notLoaded: 'Nog niet bijgewerkt',
  outOfDate: 'Niet meer actueel',
  refreshError: 'Vernieuwen mislukt',
  notes: {
    shortened: 'Ingekort',
    reservation: 'Reserveren',
    replacement: 'Vervangend',
  },
  errors: {
    offline: 'Telefoon heeft geen internet',
    notFound: 'Halte niet gevonden',
    notConfigured: 'Niet beschikbaar',
    unavailable: 'Tijdelijk niet beschikbaar',
    invalidRequest: 'Er ging iets mis. Probeer het opnieuw.',
    unsupportedVersion: 'Werk Zometeen bij op je telefoon en je horloge',
  },
  board: {
    filter: 'Alleen jouw lijnen',
    empty: { departures: 'Geen vertrekken', arrivals: 'Geen aankomsten' },
    emptyForFilter: {
      departures: 'Geen vertrekken van jouw lijnen tot {{time}}',
      arrivals: 'Geen aankomsten van jouw lijnen tot {{time}}',
    },
  },
  nearby: {
    empty: 'Geen haltes binnen {{distance}}',
  },
  disruptions: {
    count_one: '{{count}} treinstoring',
    count_other: '{{count}} treinstoringen',
    overflow: 'Nog {{remainingCount}} op je telefoon',
  },
} as const;
