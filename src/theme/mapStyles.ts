/** The space around a fitted route, in which the labels of its end stops fit. */
export const MAP_EDGE_PADDING = { top: 40, right: 68, bottom: 40, left: 68 };

export const lightMapColors = {
  land: '#EAEDF0',
  road: '#FFFFFF',
  rail: '#CFD4DC',
  water: '#C5DDF4',
  park: '#D3E9D5',
  label: '#5B6370',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#12161C',
  road: '#242A35',
  rail: '#343B48',
  water: '#14283F',
  park: '#14271D',
  label: '#9CA3AF',
};

/** One rule of Google Maps' JSON styling. A later rule overrides an earlier one. */
interface MapStyleRule {
  featureType: string;
  elementType: string;
  stylers: object[];
}

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleRule {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHideRule(
  featureType: string,
  elementType: string,
): MapStyleRule {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Hides businesses and Google's own stop icons, which compete with the markers. */
function createMapStyle(colors: MapColors): MapStyleRule[] {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createColorRule('road', 'geometry', colors.road),
    createColorRule('transit.line', 'geometry', colors.rail),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('water', 'geometry', colors.water),
    createHideRule('all', 'labels.icon'),
    createHideRule('poi', 'labels'),
    createHideRule('transit', 'labels'),
    createHideRule('administrative.land_parcel', 'all'),
  ];
}

export const lightMapStyle = createMapStyle(lightMapColors);
export const darkMapStyle = createMapStyle(darkMapColors);
