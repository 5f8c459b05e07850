export function DisruptionsScreen(): null {
  return null;
}
