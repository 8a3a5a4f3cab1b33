import 'leaflet/dist/leaflet.css';
import type { MultiPolygon } from 'geojson';
import L from 'leaflet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { MapProps } from './map-types';

/** Leaflet reads a string as markup, and an element as it is. */
function asText(text: string): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: text });
}

function dot(color: string, edge: string): L.DivIcon {
  const html = document.createElement('div');
  html.style.cssText = `margin:9px;width:20px;height:20px;border-radius:50%;background:${color};border:3px solid ${edge}`;
  return L.divIcon({ html, className: '', iconSize: [44, 44] });
}

export default function LeafletMap(props: MapProps): ReactNode {
  const { label, pins, colors, tiles } = props;
  const holder = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  latest.current = props;
  const [map, setMap] = useState<L.Map>();

  useEffect(() => {
    if (!holder.current) return undefined;
    const created = L.map(holder.current, {
      attributionControl: false,
      minZoom: 2,
      maxZoom: 18,
      zoomAnimation: false,
    });
    const bounds = L.latLngBounds([...latest.current.pins]);
    // Without streets to go by, the coast has to be in sight.
    created.fitBounds(bounds, { padding: [48, 48], maxZoom: latest.current.tiles ? 15 : 10 });
    created.on('click', ({ latlng }) => latest.current.onMove?.(latlng.wrap()));
    const sizes = new ResizeObserver(() => created.invalidateSize());
    sizes.observe(holder.current);
    setMap(created);
    return () => {
      sizes.disconnect();
      created.remove();
    };
  }, []);

  const { url, credit = '' } = tiles ?? {};
  useEffect(() => {
    if (!map) return undefined;
    const ground = L.layerGroup().addTo(map);
    const style = {
      color: colors.outline,
      weight: 1,
      fillColor: colors.surface,
      fillOpacity: 1,
      interactive: false,
    };
    // Tile servers ask to know which site is calling; the page itself sends no referrer.
    if (url) L.tileLayer(url, { referrerPolicy: 'origin' }).addTo(ground);
    else {
      // Without the outline the pins still show, and so does the list.
      fetch('/france.json')
        .then(async (response) =>
          L.geoJSON((await response.json()) as MultiPolygon, { style }).addTo(ground),
        )
        .catch(() => undefined);
    }
    const credits = L.control
      .attribution({ prefix: false })
      .addAttribution(asText(url ? credit : 'Natural Earth').outerHTML)
      .addTo(map);
    return () => {
      ground.remove();
      credits.remove();
    };
  }, [map, url, credit, colors]);

  const shown = JSON.stringify(pins);
  useEffect(() => {
    if (!map) return undefined;
    const markers = latest.current.pins.map(({ id, lat, lng, title, main = false }) => {
      const icon = dot(main ? colors.ink : colors.brand, colors.surface);
      const draggable = main && latest.current.onMove !== undefined;
      const marker = L.marker(
        { lat, lng },
        { icon, title, draggable, zIndexOffset: main ? -1000 : 0 },
      )
        .bindTooltip(asText(title), { permanent: main, direction: 'top', offset: [0, -12] })
        .on('click keypress', () => latest.current.onPinPress?.(id))
        .on('dragend', () => latest.current.onMove?.(marker.getLatLng().wrap()));
      return marker.addTo(map);
    });
    return () => markers.forEach((marker) => marker.remove());
  }, [map, shown, colors]);

  return (
    <div
      ref={holder}
      role="group"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, background: colors.brandSoft }}
    />
  );
}
