import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import { Icon } from '@/components/ui';
import type { MapMarker } from '@/context/mapTypes';

import { convertToLatLng } from './leafletCoordinates';

const ICON_SIZE_PX = 40;

interface LeafletMarkerProps {
  map: Leaflet.Map;
  marker: MapMarker;
  centerLon: number;
  onPress?: (id: string) => void;
}

export function LeafletMarker({ map, marker, centerLon, onPress }: LeafletMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const [lat, lon] = convertToLatLng(marker.coordinates, centerLon);
  const isPin = marker.kind === 'pin';
  const zIndexOffset = marker.kind === 'origin' ? 1000 : 0;
  const handleClick = useEffectEvent(() => onPress?.(marker.id));

  useEffect(() => {
    const icon = Leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [ICON_SIZE_PX, ICON_SIZE_PX],
      iconAnchor: [ICON_SIZE_PX / 2, isPin ? ICON_SIZE_PX : ICON_SIZE_PX / 2],
    });
    const layer = Leaflet.marker([lat, lon], { icon, zIndexOffset })
      .on('click', () => handleClick())
      .addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lon, isPin, zIndexOffset]);

  return createPortal(
    <div
      role="img"
      aria-label={marker.accessibilityLabel}
      style={{
        display: 'grid',
        placeContent: 'center',
        height: ICON_SIZE_PX,
        whiteSpace: 'nowrap',
      }}
    >
      {isPin ? (
        <Icon name="location-sharp" size={ICON_SIZE_PX} color={marker.color} />
      ) : (
        <MarkerSymbol marker={marker} />
      )}
    </div>,
    element,
  );
}
