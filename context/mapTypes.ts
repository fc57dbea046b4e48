import type { Circle } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';

export type MapRegion = Circle;

export interface MapPolygon {
  id: string;
  /** The outer ring first, then the holes. */
  rings: Coordinates[][];
  /** Six-digit hex color. */
  color: string;
}

export interface MapMarker {
  id: string;
  /** `origin` is a dot, `pin` a drop pin and `badge` a pill that shows `text`. */
  kind: 'origin' | 'pin' | 'badge';
  coordinates: Coordinates;
  color: string;
  accessibilityLabel: string;
  text?: string;
  textColor?: string;
}

/** The map fills its parent, and moves its camera whenever the values in `region` change. */
export interface MapViewProps {
  region: MapRegion;
  accessibilityLabel: string;
  polygons?: MapPolygon[];
  selectedPolygonId?: string;
  markers?: MapMarker[];
  onMapPress?: (coordinates: Coordinates) => void;
  onPolygonPress?: (id: string) => void;
  onMarkerPress?: (id: string) => void;
}
