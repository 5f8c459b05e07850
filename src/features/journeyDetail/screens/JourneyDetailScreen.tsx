export function JourneyDetailScreen(): null {
  return null;
}
