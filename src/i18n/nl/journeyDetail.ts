export const journeyDetail = {
  save: 'Bewaar',
  saved: 'Bewaard',
  savedMessage: 'Reis bewaard, ook voor offline',
  duplicateMessage: 'Deze reis is al bewaard',
  remove: 'Verwijder uit Bewaard',
  share: 'Deel deze reis',
  planReturn: 'Plan de terugreis',
  limit: {
    title: 'Je hebt al {{maxCount}} reizen bewaard',
    text: 'Verwijder er een, dan bewaren we deze reis meteen.',
  },
  notFound: {
    title: 'Reis niet gevonden',
    text: 'Deze reis staat niet meer op je telefoon.',
  },
  timeline: {
    direction: 'richting {{direction}}',
    walk: '{{duration}} lopen',
    transfer: 'Overstappen',
    stops_zero: 'Geen tussenstops',
    stops_one: '{{count}} tussenstop',
    stops_other: '{{count}} tussenstops',
    skipped: 'Stopt hier niet',
    tripHint: 'Opent de rit',
    mapHint: 'Volgt het voertuig op de kaart',
  },
  shareText: {
    heading: 'Van {{from}} naar {{to}}',
    walk: '{{walk}} naar {{name}}',
  },
  alternatives: {
    open: 'Bekijk alternatieven',
    title: 'Alternatieven',
    subtitle: '{{time}} · vanaf {{name}}',
    instruction:
      'Kies hoe je verder reist. Je keuze vervangt de rest van je reis.',
    empty: 'Vanaf hier vinden we nu geen andere verbinding.',
    back: 'Terug naar je reis',
    applied: 'Je reis is aangepast',
    unnecessary: {
      title: 'Geen alternatief nodig',
      text: 'Deze reis is weer haalbaar of al voorbij.',
    },
  },
} as const;
