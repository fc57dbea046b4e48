import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { MapViewProps } from '@/context/mapTypes';
import { normalizeLongitude } from '@/domain/geo/coordinates';
import { useTheme } from '@/hooks/useTheme';

import { LeafletMarker } from './LeafletMarker';
import { useLeafletPolygons } from './useLeafletPolygons';

const GRID_SIZE_PX = 128;

/** Browser replacement for GoogleMapView. It loads no tiles, and shows a coordinate grid and a scale instead. */
export function LeafletMapView(props: MapViewProps) {
  const { region, accessibilityLabel, markers = [], onMapPress, onMarkerPress } = props;
  const { colors } = useTheme();
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const { lat, lon } = region.center;

  const attachMap = useCallback((container: HTMLDivElement) => {
    const leafletMap = createMap(container);
    const observer = new ResizeObserver(
      () => container.clientWidth > 0 && leafletMap.invalidateSize(),
    );
    observer.observe(container);
    setMap(leafletMap);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.fitBounds(Leaflet.latLng(lat, lon).toBounds(region.radiusKm * 2000), { animate: false });
  }, [map, lat, lon, region.radiusKm]);

  const handleClick = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) =>
    onMapPress?.({ lat: latlng.lat, lon: normalizeLongitude(latlng.lng) }),
  );
  useEffect(() => {
    map?.on('click', (event) => handleClick(event));
  }, [map]);

  useLeafletPolygons(map, props);

  return (
    <>
      <div
        ref={attachMap}
        role="group"
        aria-label={accessibilityLabel}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.mapGround }}
      />
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            centerLon={lon}
            onPress={onMarkerPress}
          />
        ))}
    </>
  );
}

function createMap(container: HTMLElement): Leaflet.Map {
  const map = Leaflet.map(container, {
    attributionControl: false,
    zoomSnap: 0,
    zoomAnimation: false,
    fadeAnimation: false,
    maxZoom: 18,
  });
  Leaflet.control.scale({ position: 'topright' }).addTo(map);
  Leaflet.gridLayer({ tileSize: GRID_SIZE_PX, className: 'coordinate-grid' })
    .on('tileloadstart', ({ tile, coords }) => {
      const corner = map.unproject(coords.multiplyBy(GRID_SIZE_PX), coords.z).wrap();
      tile.dataset.corner = `${corner.lat.toFixed(2)}, ${corner.lng.toFixed(2)}`;
    })
    .addTo(map);
  return map;
}
