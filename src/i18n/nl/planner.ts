export const planner = {
  field: { from: 'Van', to: 'Naar', via: 'Via' },
  placeholder: { from: 'Waar vertrek je?', to: 'Waar ga je heen?' },
  swap: 'Van en naar omwisselen',
  via: 'Via {{stopName}}',
  removeVia: 'Via {{stopName}} verwijderen',
  submit: 'Plan je reis',
  offline: 'Je bent offline. Plannen kan weer zodra je verbinding hebt.',
  error: {
    missingEnds: 'Kies waar je vertrekt en waar je heen gaat.',
    missingFrom: 'Kies waar je vertrekt.',
    missingTo: 'Kies waar je heen gaat.',
    sameEnds: 'Je vertrekpunt en bestemming zijn hetzelfde.',
    viaAtEnd: 'Kies een via-halte die niet je vertrekpunt of bestemming is.',
    dateOutOfRange: 'Kies een dag van gisteren tot 30 dagen vooruit.',
  },
  shortcut: {
    setPlace: '{{name}} instellen',
    approximate:
      'Je locatie is niet precies. De looptijd naar de halte kan afwijken.',
  },
  recentPlans: {
    title: 'Recent gepland',
    empty:
      'Reizen die je plant komen hier te staan, zodat je ze met één tik opnieuw plant.',
    origin: 'vanaf {{from}}',
    spokenRow: 'Plan opnieuw van {{from}} naar {{to}}',
  },
  time: {
    title: 'Wanneer reis je?',
    spokenButton: 'Datum en tijd, {{time}}',
    inQuarter: 'Over 15 min',
    inHour: 'Over 1 uur',
    dayAndTime: '{{day}} om {{time}}',
  },
  options: {
    title: 'Reisopties',
    spokenButton_zero: 'Reisopties',
    spokenButton_one: 'Reisopties, 1 actief',
    spokenButton_other: 'Reisopties, {{count}} actief',
    modes: 'Reis met',
    lastMode: 'Je hebt minstens één vervoermiddel nodig.',
    transferTime: 'Extra overstaptijd',
    noTransferTime: 'Geen',
    addVia: 'Halte of station toevoegen',
    viaCaption: 'Geldt alleen voor de reis die je nu plant.',
    apply: 'Toepassen',
  },
} as const;
