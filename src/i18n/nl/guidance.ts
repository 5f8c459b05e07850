export const guidance = {
  underWay: 'Nu onderweg',
  imminent: 'Zo meteen',
  arrival: 'aankomst {{time}}',
  depart: 'Vertrek {{countdown}}',
  board: 'Instappen {{countdown}}',
  alight: 'Uitstappen {{countdown}}',
  alightAfterStops: 'Uitstappen over {{stopCount}} haltes',
  arrive: 'Aankomst {{countdown}}',
  walkTo: 'Loop naar {{name}}',
  from: 'vanaf {{name}}',
  nextStop: 'Volgende halte: {{name}}',
  continuesAs: 'Vanaf {{name}} verder als {{line}}',
  showAlternatives: 'Bekijk je reis en alternatieven',
  status: {
    cancelled: '{{line}} rijdt niet',
    journeyCancelled: 'Dit reisadvies vervalt',
    missedTransfer: 'Overstap waarschijnlijk niet haalbaar',
    missedTransferCause:
      'Je bent {{duration}} te laat voor {{line}} in {{stopName}}',
    tightTransfer: 'Krappe overstap · {{duration}}',
    spareTime: '{{duration}} over',
  },
} as const;
