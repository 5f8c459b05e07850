export function ResultsScreen(): null {
  return null;
}
