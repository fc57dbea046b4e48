import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import {
  POLYGON_FILL_ALPHA,
  POLYGON_STROKE_WIDTH,
  SELECTED_POLYGON_STROKE_WIDTH,
} from '@/constants/mapStyle';
import type { MapViewProps } from '@/context/mapTypes';
import { useTheme } from '@/hooks/useTheme';

import { convertToLatLng } from './leafletCoordinates';

/** Keeps one Leaflet layer per polygon id, so that a color change does not rebuild the geometry. */
export function useLeafletPolygons(
  map: Leaflet.Map | null,
  { polygons, selectedPolygonId, onPolygonPress, region }: MapViewProps,
): void {
  const selectionColor = useTheme().colors.heading;
  const centerLon = region.center.lon;
  const layersRef = useRef(new Map<string, Leaflet.Polygon>());
  const handleClick = useEffectEvent((id: string) => onPolygonPress?.(id));

  useEffect(() => {
    if (!map) return;
    const unusedLayers = layersRef.current;
    layersRef.current = new Map();

    for (const { id, rings, color } of polygons ?? []) {
      const layer =
        unusedLayers.get(id) ??
        Leaflet.polygon(
          rings.map((ring) => ring.map((point) => convertToLatLng(point, centerLon))),
          { bubblingMouseEvents: false, smoothFactor: 0.3 },
        ).on('click', () => handleClick(id));
      const isSelected = id === selectedPolygonId;
      layer.setStyle({
        color: isSelected ? selectionColor : color,
        weight: isSelected ? SELECTED_POLYGON_STROKE_WIDTH : POLYGON_STROKE_WIDTH,
        fillColor: color + POLYGON_FILL_ALPHA,
        fillOpacity: 1,
      });
      layersRef.current.set(id, layer.addTo(map));
      unusedLayers.delete(id);
    }
    unusedLayers.forEach((layer) => layer.remove());
  }, [map, polygons, selectedPolygonId, selectionColor, centerLon]);
}
