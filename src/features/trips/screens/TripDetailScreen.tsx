export function TripDetailScreen(): null {
  return null;
}
