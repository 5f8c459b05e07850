export const device = {
  mapUnavailable: 'Kaart niet beschikbaar',
  changeTime: 'Tijd wijzigen',
  changeTimeLabel: 'Tijd wijzigen, nu {{time}}',
} as const;
