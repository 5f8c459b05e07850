export const contacts = {
  title: 'Contacten',
  subtitle: 'Alleen met een adres',
  searchLabel: 'Zoek een contact',
  unnamed: 'Contact zonder naam',
  allow: 'Toegang geven',
  limited: 'Je deelt niet al je contacten',
  shareMore: 'Meer delen',
  access: {
    requestable: {
      title: 'Reis naar een contact',
      text: 'Zometeen leest je contacten om hun adres in te vullen. Alleen het adres dat je kiest verlaat je telefoon, nooit een naam.',
    },
    blocked: {
      title: 'Geen toegang tot je contacten',
      text: 'Geef Zometeen toegang om het adres van een contact in te vullen. Namen verlaten je telefoon nooit.',
    },
    unavailable: {
      title: 'Contacten niet beschikbaar',
      text: 'Op dit toestel kan Zometeen geen contacten lezen. Je kunt het adres wel zelf typen.',
    },
  },
  readFailed: {
    title: 'Contacten lezen is niet gelukt',
    text: 'Je telefoon gaf je contacten niet door. Probeer het nog eens.',
  },
  empty: {
    title: 'Geen contacten met een adres',
    text: 'Voeg in je adresboek een adres toe aan een contact, dan zie je het hier.',
  },
  noMatch: {
    title: 'Geen contact gevonden',
    text: 'Zoek op naam, straat of plaats.',
  },
  lookup: {
    pending: {
      title: 'Adres zoeken',
      text: 'We zoeken het adres van {{name}} opnieuw. Dat duurt hooguit een paar seconden.',
    },
    notFound: {
      title: 'Adres niet gevonden',
      text: 'We kunnen het adres van {{name}} niet vinden. Pas het aan en zoek opnieuw.',
    },
    conflict: {
      title: 'Welk adres bedoel je?',
      text: 'De postcode en de plaats van {{name}} horen niet bij elkaar. We onthouden je keuze.',
    },
    ambiguous: {
      title: 'Welk adres bedoel je?',
      text: 'Het adres van {{name}} bestaat op meer plekken. We onthouden je keuze.',
    },
  },
  addressLabel: 'Straat, huisnummer en plaats',
  searchAddress: 'Zoek dit adres',
  candidates: 'Of bedoel je',
  correction: {
    label: 'Aangepast: {{address}}',
    clear: 'Aangepast adres van {{name}} wissen',
    cleared: 'Aangepast adres gewist',
  },
} as const;
