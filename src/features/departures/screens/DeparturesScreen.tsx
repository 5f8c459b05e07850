export function DeparturesScreen(): null {
  return null;
}
