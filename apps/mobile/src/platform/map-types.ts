import type { Point } from '@vigie/domain';
import type { Palette } from '@vigie/tokens';

export interface Pin extends Point {
  id: string;
  title: string;
  /** The one that the others are around. */
  main?: boolean;
}

export interface MapProps {
  label: string;
  /** The map opens wide enough to show them all. */
  pins: readonly Pin[];
  colors: Palette;
  /** Street tiles, for a browser. */
  tiles?: { url: string; credit: string } | null;
  onPinPress?: (id: string) => void;
  /** Makes the main pin movable, by a tap on the map or by dragging. */
  onMove?: (point: Point) => void;
}
