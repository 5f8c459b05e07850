export function StopBoardScreen(): null {
  return null;
}
