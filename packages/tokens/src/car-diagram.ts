import type { Palette } from './colors';

interface Shape {
  path: string;
  fill?: keyof Palette;
}

const wheel = (x: number, y: number): Shape => ({
  path: `M${x} ${y}h34q4 0 4 4v8q0 4-4 4h-34q-4 0-4-4v-8q0-4 4-4z`,
  fill: 'muted',
});

const shapes: readonly Shape[] = [
  wheel(61, 13),
  wheel(227, 13),
  wheel(61, 119),
  wheel(227, 119),
  { path: 'M121 22l5-13h8l-3 13zM121 126l5 13h8l-3-13z', fill: 'canvas' },
  {
    path: 'M72 20h190c32 0 50 10 50 54s-18 54-50 54H72c-38 0-58-18-58-54s20-54 58-54z',
    fill: 'canvas',
  },
  { path: 'M112 34l28 7c-6 22-6 44 0 66l-28 7c-14-26-14-54 0-80z', fill: 'brandSoft' },
  { path: 'M236 42l26-5c9 24 9 50 0 74l-26-5c4-21 4-43 0-64z', fill: 'brandSoft' },
  { path: 'M126 27h116l-12 8h-84zM126 121h116l-12-8h-84z', fill: 'brandSoft' },
  { path: 'M140 41l96 1M140 107l96-1M186 21v14M186 127v-14' },
  { path: 'M28 52c16-12 44-17 76-18M28 96c16 12 44 17 76 18' },
];

/** A car from above, nose to the left. The screen and the PDF draw the same one. */
export const CAR_DIAGRAM = { width: 326, height: 148, pinRadius: 12, shapes };

const MARGIN = 14;

/** Puts each item that has a spot on the diagram, moving it aside where another is already there. */
export function placePins<Item extends { spot?: readonly [number, number] }>(
  items: readonly Item[],
): (Item & { x: number; y: number })[] {
  const { width, height, pinRadius } = CAR_DIAGRAM;
  const pins: (Item & { x: number; y: number })[] = [];
  const isFree = ({ x, y }: { x: number; y: number }): boolean =>
    Math.min(x, y, width - x, height - y) >= pinRadius &&
    pins.every((pin) => Math.hypot(pin.x - x, pin.y - y) >= 1.8 * pinRadius);

  for (const item of items) {
    if (!item.spot) continue;
    const x = MARGIN + item.spot[0] * (width - 2 * MARGIN);
    const y = MARGIN + item.spot[1] * (height - 2 * MARGIN);
    // Outwards along a spiral. With no room nearby, the item is in the list and has no pin.
    const nearby = Array.from({ length: 40 }, (_, step) => ({
      x: x + step * Math.cos(step),
      y: y + step * Math.sin(step),
    }));
    const place = nearby.find(isFree);
    if (place) pins.push({ ...item, ...place });
  }
  return pins;
}
