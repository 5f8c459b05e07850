import type { PointRow } from './types';

export type AddressRow = [
  street: string,
  houseNumber: string,
  postcode: string,
  lat: number,
  lon: number,
];

export const ADDRESSES_BY_TOWN: Record<string, AddressRow[]> = {
  Amsterdam: [
    ['Kerkstraat', '1', '1017GA', 52.3664, 4.8834],
    ['Kerkstraat', '40', '1017GM', 52.3657, 4.8851],
    ['Zuidplein', '1', '1077XV', 52.3404, 4.8733],
    ['Overtoom', '100', '1054HN', 52.3632, 4.8743],
    ['Damrak', '70', '1012LM', 52.3748, 4.8947],
    ['Prinsengracht', '263', '1016GV', 52.3752, 4.884],
    ['Ferdinand Bolstraat', '24', '1072LK', 52.3568, 4.8905],
    ['Roetersstraat', '11', '1018WB', 52.3635, 4.9114],
    ['Kinkerstraat', '150', '1053EG', 52.3668, 4.8691],
    ['NDSM-plein', '28', '1033WB', 52.4008, 4.8948],
  ],
  Utrecht: [
    ['Domplein', '9', '3512JC', 52.0908, 5.1214],
    ['Neude', '11', '3512AE', 52.0929, 5.1178],
    ['Oudegracht', '158', '3511AZ', 52.0918, 5.1182],
    ['Biltstraat', '50', '3572BC', 52.0953, 5.1305],
    ['Padualaan', '101', '3584CH', 52.0843, 5.1722],
  ],
  Rotterdam: [
    ['Coolsingel', '40', '3011AD', 51.9227, 4.4792],
    ['Witte de Withstraat', '50', '3012BR', 51.9154, 4.4771],
    ['Wilhelminakade', '179', '3072AP', 51.9066, 4.4882],
  ],
  'Den Haag': [
    ['Spui', '70', '2511BT', 52.0776, 4.3168],
    ['Lange Voorhout', '74', '2514EH', 52.0834, 4.3142],
  ],
  Haarlem: [['Grote Markt', '2', '2011RD', 52.3814, 4.6351]],
  Leiden: [['Rapenburg', '73', '2311GJ', 52.157, 4.4855]],
  Delft: [
    ['Markt', '87', '2611GS', 52.0116, 4.3586],
    ['Markt', '1', '2611GP', 52.0113, 4.358],
  ],
  Gouda: [['Markt', '1', '2801JG', 52.0118, 4.7105]],
};

export const STREETS_BY_TOWN: Record<string, PointRow[]> = {
  Amsterdam: [
    ['Kalverstraat', 52.3702, 4.8912],
    ['Overtoom', 52.3612, 4.8685],
  ],
  Utrecht: [
    ['Domstraat', 52.0917, 5.1224],
    ['Oudegracht', 52.0886, 5.1215],
  ],
  Rotterdam: [['Lijnbaan', 51.9208, 4.4766]],
  'Den Haag': [['Noordeinde', 52.0811, 4.3076]],
};

export const POINTS_OF_INTEREST_BY_TOWN: Record<string, PointRow[]> = {
  Amsterdam: [
    ['Vondelpark', 52.358, 4.8686],
    ['Van Gogh Museum', 52.3584, 4.8811],
    ['Artis', 52.366, 4.9165],
    ['Eye Filmmuseum', 52.3843, 4.9008],
  ],
  Utrecht: [
    ['Domtoren', 52.0907, 5.1213],
    ['TivoliVredenburg', 52.0924, 5.1129],
  ],
  Rotterdam: [
    ['Markthal', 51.9201, 4.4869],
    ['Euromast', 51.9054, 4.4666],
  ],
  'Den Haag': [['Mauritshuis', 52.0804, 4.3143]],
  "'s-Hertogenbosch": [['Sint-Janskathedraal', 51.6881, 5.3083]],
};

/** The branches of HEMA in Amsterdam, by street. */
export const SHOP_BRANCHES: PointRow[] = [
  ['Nieuwendijk', 52.3752, 4.8937],
  ['Kinkerstraat', 52.3651, 4.8655],
  ['Ferdinand Bolstraat', 52.3541, 4.8909],
];
