import type { ReactNode, Ref } from 'react';

import type { Bounds } from '../api/schema';
import type { Position } from '../utils/geo';

export interface MapMarker {
  id: string;
  position: Position;
  /** Drawn centred on position. It must not handle touches itself. */
  content: ReactNode;
  /** The name for screen readers. */
  label: string;
  /** Draws the marker above the others. */
  isOnTop?: boolean;
  onPress?(): void;
}

export interface MapCircle {
  center: Position;
  radiusKm: number;
}

export interface MapLine {
  from: Position;
  to: Position;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport {
  center: Position;
  bounds: Bounds;
  /** Fractional. At zoom z the world is 256 × 2^z dp wide. */
  zoom: number;
  /** False when the map moved to fit bounds. */
  isUserMove: boolean;
}

export interface MapHandle {
  /** Without padding, it uses that of the props. */
  fitBounds(bounds: Bounds, padding?: MapPadding): void;
  zoomBy(levels: number): void;
  /** Pans the map up if position lies within bottomInset dp of its bottom edge. */
  reveal(position: Position, bottomInset: number): void;
}

/** The props of both map views. A view fills its parent. */
export interface MapViewProps {
  /** Holds the placeholders {z}, {x} and {y}. */
  tileUrlTemplate: string;
  /** The map moves to show these bounds whenever their values change. */
  bounds: Bounds;
  /** The margin, in dp, that stays free around fitted bounds. */
  padding?: MapPadding;
  circle?: MapCircle;
  line?: MapLine;
  markers?: MapMarker[];
  /** Without it the map ignores touches, so a parent can scroll. */
  isInteractive?: boolean;
  /** Called once for each move, and not while a gesture lasts. */
  onViewportChange?(viewport: Viewport): void;
  /** Called for a tap that hits no marker. */
  onPress?(): void;
  ref?: Ref<MapHandle>;
}
