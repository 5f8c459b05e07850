export function VehicleMapScreen(): null {
  return null;
}
