export const journeys = {
  spokenPeriod: 'Vertrek {{departure}}, aankomst {{arrival}}',
  spokenLineSeparator: ', dan ',
  openSaved: 'Naar bewaarde reizen',
  walkOnly: 'lopen',
  results: {
    title: 'Naar {{name}}',
    from: 'vanaf {{name}}',
    via: 'via {{name}}',
    arriveBy: 'aankomst {{time}}',
    earlier: 'Eerder',
    later: 'Later',
    fastest: 'Snelste',
    departsIn: 'vertrek {{countdown}}',
    departed: 'vertrokken',
    pageError: {
      earlier: 'Eerdere reizen laden is niet gelukt',
      later: 'Latere reizen laden is niet gelukt',
    },
    emptyPage: {
      earlier: 'Geen eerdere reizen gevonden',
      later: 'Geen latere reizen gevonden',
    },
    editSearch: 'Reis aanpassen',
    sameEnds: 'Je bent er al',
    offline: {
      title: 'Plannen kan niet offline',
      text: 'Zodra je verbinding hebt, zoeken we je reis. Bewaarde reizen kun je wel bekijken.',
    },
    empty: {
      title: 'Geen reis gevonden',
      text: 'Probeer een ander tijdstip of een halte in de buurt.',
      optionsText: 'Misschien zijn je reisopties te streng.',
      ignoreOptions: 'Zoek zonder reisopties',
    },
  },
  countdown: 'over {{duration}}',
  commute: {
    title: { home: 'Naar huis', school: 'Naar school', work: 'Naar werk' },
    planNow: 'Plan je reis vanaf {{name}}',
  },
} as const;
