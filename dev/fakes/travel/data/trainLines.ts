import type { LineDefinition } from './types';

export const TRAIN_LINES: LineDefinition[] = [
  {
    id: 'ic-amsterdam-nijmegen',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'amsterdam-centraal', minutes: [25, 5] },
    stopIds: `amsterdam-centraal amsterdam-amstel utrecht-centraal
      arnhem-centraal nijmegen`,
    platforms: {
      'amsterdam-centraal': ['4', '7a'],
      'utrecht-centraal': ['19', '5'],
    },
  },
  {
    id: 'ic-amsterdam-den-bosch',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'amsterdam-centraal', minutes: [10, 20] },
    stopIds: `amsterdam-centraal amsterdam-amstel utrecht-centraal
      s-hertogenbosch`,
    platforms: {
      'amsterdam-centraal': ['4', '8a'],
      'utrecht-centraal': ['18', '7'],
      's-hertogenbosch': ['6', '3'],
    },
  },
  {
    id: 'ic-amsterdam-rotterdam',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 15,
    timingPoint: { stopId: 'amsterdam-centraal', minutes: [4, 11] },
    stopIds: `amsterdam-centraal amsterdam-sloterdijk haarlem leiden-centraal
      den-haag-hs delft rotterdam-centraal`,
    platforms: {
      'amsterdam-centraal': ['2a', '2b'],
      'leiden-centraal': ['8b', '5b'],
      'rotterdam-centraal': ['7', '9'],
    },
  },
  {
    id: 'ic-schiphol-rotterdam',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'amsterdam-centraal', minutes: [8, 22] },
    stopIds: 'amsterdam-centraal schiphol-airport rotterdam-centraal',
    platforms: {
      'amsterdam-centraal': ['14a', '13a'],
      'schiphol-airport': ['6', '2'],
      'rotterdam-centraal': ['4', '12'],
    },
  },
  {
    id: 'ic-utrecht-schiphol',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 15,
    timingPoint: { stopId: 'utrecht-centraal', minutes: [13, 2] },
    stopIds: `utrecht-centraal amsterdam-bijlmer-arena amsterdam-zuid
      schiphol-airport leiden-centraal den-haag-centraal`,
    platforms: {
      'utrecht-centraal': ['7', '15'],
      'schiphol-airport': ['5', '3'],
      'den-haag-centraal': ['9', '10'],
    },
  },
  {
    id: 'ic-utrecht-den-haag',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'utrecht-centraal', minutes: [1, 27] },
    stopIds: 'utrecht-centraal gouda den-haag-centraal',
    platforms: {
      'utrecht-centraal': ['9', '11'],
      gouda: ['8', '3'],
      'den-haag-centraal': ['4', '5'],
    },
  },
  {
    id: 'ic-utrecht-rotterdam',
    mode: 'train',
    line: 'IC',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'utrecht-centraal', minutes: [18, 12] },
    stopIds: 'utrecht-centraal gouda rotterdam-alexander rotterdam-centraal',
    platforms: {
      'utrecht-centraal': ['8', '12'],
      gouda: ['8', '3'],
      'rotterdam-centraal': ['14', '13'],
    },
  },
  {
    id: 'spr-amsterdam-utrecht',
    mode: 'train',
    line: 'SPR',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'amsterdam-centraal', minutes: [1, 28] },
    stopIds: `amsterdam-centraal amsterdam-amstel amsterdam-bijlmer-arena
      breukelen maarssen utrecht-centraal`,
    platforms: {
      'amsterdam-centraal': ['5b', '5a'],
      'utrecht-centraal': ['14', '14'],
    },
  },
  {
    id: 'spr-amsterdam-zandvoort',
    mode: 'train',
    line: 'SPR',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'amsterdam-centraal', minutes: [2, 26] },
    stopIds:
      'amsterdam-centraal amsterdam-sloterdijk haarlem zandvoort-aan-zee',
    platforms: { 'amsterdam-centraal': ['1', '1'], haarlem: ['8', '3'] },
  },
  {
    id: 'spr-utrecht-gouda',
    mode: 'train',
    line: 'SPR',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'utrecht-centraal', minutes: [23, 6] },
    stopIds: 'utrecht-centraal woerden gouda',
    platforms: { 'utrecht-centraal': ['20', '20'], gouda: ['10', '5'] },
  },
  {
    id: 'spr-utrecht-tiel',
    mode: 'train',
    line: 'SPR',
    operator: 'NS',
    headwayMinutes: 30,
    timingPoint: { stopId: 'utrecht-centraal', minutes: [7, 21] },
    stopIds: `utrecht-centraal utrecht-vaartsche-rijn houten culemborg
      geldermalsen tiel`,
    platforms: { 'utrecht-centraal': ['21', '21'] },
  },
];
