export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = {
  tag: 6,
  badge: 8,
  input: 12,
  card: 16,
  button: 18,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: 48,
  header: 56,
  tabBar: 56,
  button: 54,
  chip: 38,
  tile: 38,
};

export const iconSizes = { sm: 14, md: 18, lg: 22, xl: 32 };

export const ANIMATION_DURATION_MS = 200;

/** Only floating elements have a shadow: sheets, toasts and map buttons. */
export const FLOATING_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.16)';
