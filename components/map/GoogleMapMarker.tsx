import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/context/mapTypes';

import { convertToLatLng } from './latLng';
import { MarkerSymbol } from './MarkerSymbol';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapMarker;
  onPress?: (id: string) => void;
}

export function GoogleMapMarker({ marker, onPress }: GoogleMapMarkerProps) {
  const hasCustomView = marker.kind !== 'pin';
  // Tracking redraws the bitmap on every frame, so it runs only until the view has been drawn.
  const [tracksViewChanges, setTracksViewChanges] = useState(hasCustomView);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinates)}
      accessibilityLabel={marker.accessibilityLabel}
      pinColor={hasCustomView ? undefined : marker.color}
      anchor={hasCustomView ? CENTER_ANCHOR : undefined}
      zIndex={marker.kind === 'origin' ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      onPress={() => onPress?.(marker.id)}
    >
      {hasCustomView ? <MarkerSymbol marker={marker} /> : null}
    </Marker>
  );
}
