export function AttributionScreen(): null {
  return null;
}
