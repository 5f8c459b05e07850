export const places = {
  title: 'Mijn plekken',
  noAddress: 'Nog geen adres',
  setAddress: 'Adres instellen',
  edit: 'Bewerken',
  useCurrentLocation: 'Gebruik huidige locatie',
  clear: '{{name}} wissen',
  cleared: '{{name}} is gewist',
  stored: '{{name}} is nu {{address}}',
  storageNote:
    'Je plekken worden op dit toestel bewaard. Houd een plek in Plannen ingedrukt om die te bewerken.',
  own: {
    add: 'Eigen plek toevoegen',
    addChip: 'Plek',
    examples: 'Zoals je sportclub of familie',
    limitReached: 'Je hebt al {{count}} eigen plekken. Wis er eerst een.',
    newTitle: 'Nieuwe plek',
    editTitle: 'Plek bewerken',
    name: 'Naam',
    address: 'Adres',
    nameLabel: 'Naam van de plek',
    changeAddress: 'Adres wijzigen',
    save: 'Bewaar plek',
    remove: 'Plek wissen',
    discard: {
      title: 'Plek niet bewaren?',
      text: 'De naam die je hebt getypt gaat dan verloren.',
      cancel: 'Verder bewerken',
      confirm: 'Niet bewaren',
    },
    nameError: {
      empty: 'Geef deze plek een naam.',
      tooLong: 'Gebruik hooguit {{maxLength}} tekens.',
      duplicate: 'Deze naam is al in gebruik. Kies een andere.',
    },
  },
  error: {
    approximate:
      'Je locatie is niet precies genoeg voor een adres. Zet exacte locatie aan of typ het adres.',
    noAddress: 'We vinden hier geen adres. Typ een adres of halte in de buurt.',
    lookupFailed:
      'Je adres opzoeken is niet gelukt. Controleer je internet en probeer het opnieuw.',
  },
} as const;
