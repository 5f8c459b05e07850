export function NearbyScreen(): null {
  return null;
}
