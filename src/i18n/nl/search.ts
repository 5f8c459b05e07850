export const search = {
  fieldLabel: {
    all: 'Zoek een adres of halte',
    stops: 'Zoek een halte of station',
  },
  hint: {
    all: 'Typ een adres, een halte, een station of een bekende plek.',
    stops: 'Typ de halte of het station waar je langs wilt reizen.',
  },
  section: { recent: 'Recent', favourite: 'Favorieten' },
  category: { address: 'Adres', street: 'Straat', pointOfInterest: 'Plek' },
  source: { favourite: 'favoriet', recent: 'recent gebruikt' },
  map: {
    title: 'Kies op de kaart',
    hint: 'Verschuif de kaart om te kiezen',
    noPoint: 'Kies een punt',
    loading: 'Adres zoeken…',
    nearAddress: 'Bij {{address}}',
    unnamedPoint: 'Punt op de kaart',
    select: { from: 'Kies als vertrekpunt', to: 'Kies als bestemming' },
  },
  tooShort: {
    title: 'Typ nog even door',
    text: 'Met een paar letters meer vinden we wat je zoekt.',
  },
  tooLong: {
    title: 'Je zoektekst is te lang',
    text: 'Gebruik hooguit {{maxLength}} tekens.',
  },
  postcode: {
    title: 'Zoek op straat en plaats',
    text: 'Deze postcode kunnen we niet vinden. Typ de straat en de plaatsnaam.',
  },
  noResults: {
    title: 'Niets gevonden',
    text: 'Controleer de spelling of voeg de plaatsnaam toe.',
  },
} as const;
