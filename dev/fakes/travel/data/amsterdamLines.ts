import type { LineDefinition } from './types';

export const AMSTERDAM_LINES: LineDefinition[] = [
  {
    id: 'tram-1',
    mode: 'tram',
    line: '1',
    operator: 'GVB',
    headwayMinutes: 15,
    timingPoint: { stopId: 'leidseplein', minutes: [10, 8] },
    stopIds: `surinameplein rhijnvis-feithstraat jan-pieter-heijestraat
      eerste-constantijn-huygensstraat leidseplein vijzelgracht
      frederiksplein weesperplein beukenweg dapperstraat
      muiderpoortstation`,
    platforms: { leidseplein: ['C', 'D'] },
    notice: {
      title: 'Halte Beukenweg is verplaatst',
      text: 'Door werkzaamheden stopt tram 1 bij een tijdelijke halte, 100 meter verderop.',
    },
  },
  {
    id: 'tram-2',
    mode: 'tram',
    line: '2',
    operator: 'GVB',
    headwayMinutes: 10,
    timingPoint: { stopId: 'leidseplein', minutes: [0, 5] },
    stopIds: `centraal-station nieuwezijds-kolk dam koningsplein keizersgracht
      prinsengracht leidseplein rijksmuseum museumplein
      cornelis-schuytstraat valeriusplein amstelveenseweg hoofddorpplein
      heemstedestraat nieuw-sloten`,
    platforms: { leidseplein: ['A', 'B'] },
  },
  {
    id: 'tram-5',
    mode: 'tram',
    line: '5',
    operator: 'GVB',
    headwayMinutes: 15,
    timingPoint: { stopId: 'leidseplein', minutes: [7, 9] },
    stopIds: `frederik-hendrikplantsoen bloemgracht elandsgracht leidseplein
      rijksmuseum museumplein roelof-hartplein apollolaan stadionweg
      station-zuid a-j-ernststraat uilenstede amstelveen-stadshart`,
    platforms: { leidseplein: ['A', 'B'] },
  },
  {
    id: 'tram-7',
    mode: 'tram',
    line: '7',
    operator: 'GVB',
    headwayMinutes: 15,
    timingPoint: { stopId: 'leidseplein', minutes: [13, 9] },
    stopIds: `mercatorplein witte-de-withstraat ten-katestraat elandsgracht
      leidseplein vijzelgracht frederiksplein weesperplein
      alexanderplein hoogte-kadijk rietlandpark azartplein`,
    platforms: { leidseplein: ['C', 'D'] },
  },
  {
    id: 'tram-12',
    mode: 'tram',
    line: '12',
    operator: 'GVB',
    headwayMinutes: 15,
    timingPoint: { stopId: 'leidseplein', minutes: [14, 10] },
    stopIds: `centraal-station nieuwezijds-kolk dam koningsplein keizersgracht
      prinsengracht leidseplein rijksmuseum museumplein roelof-hartplein
      de-pijp maasstraat victorieplein amstelstation`,
    platforms: { leidseplein: ['A', 'B'] },
  },
  {
    id: 'tram-19',
    mode: 'tram',
    line: '19',
    operator: 'GVB',
    headwayMinutes: 15,
    timingPoint: { stopId: 'leidseplein', minutes: [3, 10] },
    stopIds: `amsterdam-sloterdijk bos-en-lommerweg de-clercqstraat elandsgracht
      leidseplein vijzelgracht frederiksplein weesperplein
      alexanderplein hogeweg kruislaan brinkstraat diemen-sniep`,
    platforms: { leidseplein: ['C', 'D'] },
  },
  {
    id: 'bus-357',
    mode: 'bus',
    line: '357',
    operator: 'Connexxion',
    headwayMinutes: 30,
    timingPoint: { stopId: 'leidseplein', minutes: [2, 17] },
    stopIds: `elandsgracht leidseplein rijksmuseum museumplein
      haarlemmermeerstation olympisch-stadion amstelveen-stadshart
      aalsmeer-busstation`,
    platforms: { leidseplein: ['F', 'G'] },
    isScheduleOnly: true,
  },
  {
    id: 'bus-397',
    mode: 'bus',
    line: '397',
    operator: 'Connexxion',
    headwayMinutes: 15,
    timingPoint: { stopId: 'leidseplein', minutes: [1, 8] },
    stopIds: `elandsgracht leidseplein rijksmuseum museumplein
      haarlemmermeerstation olympisch-stadion schiphol-airport
      graan-voor-visch nieuw-vennep-getsewoud-p-r`,
    platforms: { leidseplein: ['E', 'G'], 'schiphol-airport': ['B15', 'B17'] },
  },
  {
    id: 'metro-52',
    mode: 'metro',
    line: '52',
    operator: 'GVB',
    headwayMinutes: 6,
    timingPoint: { stopId: 'vijzelgracht', minutes: [3, 4] },
    stopIds: `noord noorderpark centraal-station rokin vijzelgracht de-pijp
      europaplein station-zuid`,
  },
  {
    id: 'ferry-f3',
    mode: 'ferry',
    line: 'F3',
    operator: 'GVB',
    headwayMinutes: 10,
    timingPoint: { stopId: 'buiksloterweg', minutes: [2, 4] },
    stopIds: 'amsterdam-centraal buiksloterweg',
  },
  {
    id: 'ferry-f4',
    mode: 'ferry',
    line: 'F4',
    operator: 'GVB',
    headwayMinutes: 15,
    timingPoint: { stopId: 'ndsm-werf', minutes: [14, 0] },
    stopIds: 'amsterdam-centraal ndsm-werf',
  },
  {
    id: 'ferry-f7',
    mode: 'ferry',
    line: 'F7',
    operator: 'GVB',
    headwayMinutes: 20,
    timingPoint: { stopId: 'ndsm-werf', minutes: [6, 10] },
    stopIds: 'pontsteiger ndsm-werf',
  },
];
