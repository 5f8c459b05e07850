/** A band of water or greenery along a path of [latitude, longitude] pairs. */
export interface TerrainFeature {
  name: string;
  kind: 'water' | 'park';
  widthMeters: number;
  path: [number, number][];
}

// An approximate sketch of the area that the fake provider serves.
// prettier-ignore
export const TERRAIN_FEATURES: TerrainFeature[] = [
  { name: 'Vondelpark', kind: 'park', widthMeters: 330, path: [[52.3605, 4.8765], [52.3583, 4.8685], [52.356, 4.858]] },
  { name: 'Museumplein', kind: 'park', widthMeters: 150, path: [[52.3584, 4.883], [52.3566, 4.8806]] },
  { name: 'Westerpark', kind: 'park', widthMeters: 260, path: [[52.387, 4.879], [52.3872, 4.862]] },
  { name: 'Oosterpark', kind: 'park', widthMeters: 270, path: [[52.3596, 4.918], [52.3607, 4.923]] },
  { name: 'Sarphatipark', kind: 'park', widthMeters: 140, path: [[52.354, 4.8947], [52.3546, 4.898]] },
  { name: 'Rembrandtpark', kind: 'park', widthMeters: 330, path: [[52.368, 4.846], [52.36, 4.8468]] },
  { name: 'Amsterdamse Bos', kind: 'park', widthMeters: 1800, path: [[52.32, 4.838], [52.295, 4.822]] },
  { name: 'Heuvelrug', kind: 'park', widthMeters: 6000, path: [[52.25, 5.2], [52.15, 5.23], [52.03, 5.42]] },
  { name: 'Kennemerduinen', kind: 'park', widthMeters: 4000, path: [[52.43, 4.585], [52.31, 4.52]] },
  { name: 'Haagse Bos', kind: 'park', widthMeters: 450, path: [[52.086, 4.327], [52.095, 4.348]] },
  { name: 'Noordzee', kind: 'water', widthMeters: 80000, path: [[52.1, 3.35], [52.4, 3.85], [52.7, 4.02], [53.2, 4.1]] },
  { name: 'Markermeer', kind: 'water', widthMeters: 17000, path: [[52.47, 5.2], [52.58, 5.25], [52.85, 5.33]] },
  { name: 'IJmeer', kind: 'water', widthMeters: 5000, path: [[52.365, 5.05], [52.37, 5.09], [52.43, 5.14]] },
  { name: 'IJ', kind: 'water', widthMeters: 330, path: [[52.465, 4.57], [52.43, 4.74], [52.419, 4.86], [52.392, 4.893], [52.381, 4.902], [52.379, 4.93], [52.383, 4.96], [52.365, 5.03]] },
  { name: 'Amstel', kind: 'water', widthMeters: 65, path: [[52.3672, 4.8945], [52.3673, 4.901], [52.359, 4.905], [52.347, 4.914], [52.338, 4.908], [52.325, 4.893], [52.3, 4.905]] },
  { name: 'Herengracht', kind: 'water', widthMeters: 26, path: [[52.3792, 4.8917], [52.373, 4.8865], [52.3675, 4.8865], [52.3645, 4.893], [52.3657, 4.901]] },
  { name: 'Keizersgracht', kind: 'water', widthMeters: 26, path: [[52.3799, 4.8899], [52.373, 4.8843], [52.3665, 4.8843], [52.363, 4.8925], [52.3642, 4.902]] },
  { name: 'Prinsengracht', kind: 'water', widthMeters: 26, path: [[52.3805, 4.888], [52.373, 4.8822], [52.3655, 4.8825], [52.361, 4.892], [52.3627, 4.903]] },
  { name: 'Singelgracht', kind: 'water', widthMeters: 34, path: [[52.385, 4.882], [52.373, 4.8735], [52.363, 4.88], [52.357, 4.892], [52.3595, 4.906], [52.3635, 4.922], [52.367, 4.927]] },
  { name: 'Amsterdam-Rijnkanaal', kind: 'water', widthMeters: 110, path: [[52.375, 4.955], [52.33, 5.02], [52.19, 4.99], [52.1, 5.08], [52.06, 5.1], [51.97, 5.32]] },
  { name: 'Stadsbuitengracht', kind: 'water', widthMeters: 28, path: [[52.097, 5.115], [52.095, 5.108], [52.088, 5.1165], [52.079, 5.123], [52.085, 5.131], [52.097, 5.128], [52.097, 5.115]] },
  { name: 'Nieuwe Maas', kind: 'water', widthMeters: 380, path: [[51.98, 4.1], [51.89, 4.32], [51.897, 4.47], [51.922, 4.5], [51.9, 4.53], [51.89, 4.62]] },
];
