import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import type { MapProps, Pin } from './map-types';

/** Android's map is Google's, and needs a key. Typed entry and the list do without it. */
export const hasMap = Platform.OS === 'ios';

const CLOSEST_DEGREES = 0.03;

function regionAround(pins: readonly Pin[]): Region {
  const span = (axis: 'lat' | 'lng'): [middle: number, width: number] => {
    const [least, most] = [
      Math.min(...pins.map((pin) => pin[axis])),
      Math.max(...pins.map((pin) => pin[axis])),
    ];
    return [(least + most) / 2, Math.max(CLOSEST_DEGREES, 1.4 * (most - least))];
  };
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [span('lat'), span('lng')];
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** MapKit, with its stock pins: custom markers vanish on Apple's maps. */
export function PinMap({ label, pins, colors, onPinPress, onMove }: MapProps): ReactNode {
  const [region] = useState(() => regionAround(pins));
  const move = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onPress={move}
    >
      {pins.map(({ id, lat, lng, title, main }) => (
        <Marker
          key={id}
          title={title}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={main ? colors.ink : colors.brand}
          draggable={main === true && onMove !== undefined}
          onDragEnd={move}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </MapView>
  );
}
