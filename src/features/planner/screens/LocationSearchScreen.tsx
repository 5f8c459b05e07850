export function LocationSearchScreen(): null {
  return null;
}
