export const places = {
  title: 'Mijn plekken',
  noAddress: 'Nog geen adres',
  useCurrentLocation: 'Gebruik huidige locatie',
  clear: '{{name}} wissen',
  cleared: '{{name}} is gewist',
  stored: '{{name}} is nu {{address}}',
  storageNote: 'Je plekken worden op dit toestel bewaard.',
  error: {
    approximate:
      'Je locatie is niet precies genoeg voor een adres. Zet exacte locatie aan of typ het adres.',
    noAddress: 'We vinden hier geen adres. Typ een adres of halte in de buurt.',
    lookupFailed:
      'Je adres opzoeken is niet gelukt. Controleer je internet en probeer het opnieuw.',
  },
} as const;
