export const lightColors = {
  primary: '#1344FF',
  onPrimary: '#FFFFFF',
  primaryText: '#1344FF',
  primaryBackground: '#F0F4FF',
  illustrationBackground: '#E2E9FF',
  screenBackground: '#F1F3F5',
  cardBackground: '#FFFFFF',
  inputBackground: '#F6F7F9',
  neutralBackground: '#F1F3F5',
  raisedBackground: '#FFFFFF',
  text: '#1A1A1A',
  secondaryText: '#4B5563',
  captionText: '#636B78',
  border: '#E5E7EB',
  divider: '#F3F4F6',
  /** Sheet handles, walking rails and passed parts of a route. */
  inactive: '#CFD4DC',
  danger: '#C81E1E',
  dangerBackground: '#FEF2F2',
  /** The fill of a destructive button, under `onPrimary` text. */
  dangerFill: '#C81E1E',
  warning: '#B45309',
  warningBackground: '#FFFBEB',
  success: '#15803D',
  successBackground: '#F0FDF4',
  favourite: '#F5B000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  primary: '#3D66FF',
  onPrimary: '#FFFFFF',
  primaryText: '#8FA8FF',
  primaryBackground: '#1B2547',
  illustrationBackground: '#1B2547',
  screenBackground: '#0C0F14',
  cardBackground: '#171B22',
  inputBackground: '#222731',
  neutralBackground: '#222731',
  raisedBackground: '#2A303B',
  text: '#F3F4F6',
  secondaryText: '#C3C8D0',
  captionText: '#9CA3AF',
  border: '#2A303B',
  divider: '#222731',
  inactive: '#4A5261',
  danger: '#FF8A8A',
  dangerBackground: '#3A1A1D',
  dangerFill: '#C81E1E',
  warning: '#FBBF24',
  warningBackground: '#35290E',
  success: '#4ADE80',
  successBackground: '#12301E',
  favourite: '#F5B000',
};

export type Severity = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** A text colour with the tinted background that it is shown on. */
export const SEVERITY_COLORS: Record<
  Severity,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'secondaryText', background: 'neutralBackground' },
  primary: { foreground: 'primaryText', background: 'primaryBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
};
