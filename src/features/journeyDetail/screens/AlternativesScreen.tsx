export function AlternativesScreen(): null {
  return null;
}
