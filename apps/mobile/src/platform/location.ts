import type { Point } from '@vigie/domain';
import GetLocation from 'react-native-get-location';

// The library's own type names a module that React Native has no types for.
interface Fix {
  latitude: number;
  longitude: number;
}

/** Asks for permission the first time. Null if that is refused, or there is no fix. */
export function currentLocation(): Promise<Point | null> {
  return GetLocation.getCurrentPosition({ enableHighAccuracy: true, timeout: 15_000 }).then(
    ({ latitude, longitude }: Fix) => ({ lat: latitude, lng: longitude }),
    () => null,
  );
}
