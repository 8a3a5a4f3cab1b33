import { lazy, Suspense, type ReactNode } from 'react';
import type { MapProps } from './map-types';

export const hasMap = true;

// Most visits open no map, so Leaflet is not part of the first load.
const LeafletMap = lazy(() => import('./LeafletMap.web'));

export function PinMap(props: MapProps): ReactNode {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
