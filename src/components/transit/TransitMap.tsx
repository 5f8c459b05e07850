import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices, type MapViewProps } from '../../services';

/** The injected map. When it fails, the rest of the screen keeps working. */
export function TransitMap(props: MapViewProps): ReactElement {
  const { MapView } = useServices();
  return (
    <ErrorBoundary fallback={null}>
      <MapView {...props} />
    </ErrorBoundary>
  );
}
