import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polygon, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import {
  DARK_MAP_STYLE,
  POLYGON_FILL_ALPHA,
  POLYGON_STROKE_WIDTH,
  SELECTED_POLYGON_STROKE_WIDTH,
} from '@/constants/mapStyle';
import type { MapPolygon, MapViewProps } from '@/context/mapTypes';
import { computeSpanDegrees } from '@/domain/geo/bounds';
import { useTheme } from '@/hooks/useTheme';

import { GoogleMapMarker } from './GoogleMapMarker';
import { convertToLatLng } from './latLng';

export function GoogleMapView({
  region,
  accessibilityLabel,
  polygons = [],
  selectedPolygonId,
  markers = [],
  onMapPress,
  onPolygonPress,
  onMarkerPress,
}: MapViewProps) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { lat, lon } = region.center;
  const { latSpan, lonSpan } = computeSpanDegrees(region);
  const cameraRegion = useMemo(
    () => ({ latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan }),
    [lat, lon, latSpan, lonSpan],
  );

  const appliedRegionRef = useRef(cameraRegion);
  useEffect(() => {
    if (appliedRegionRef.current === cameraRegion) return;
    appliedRegionRef.current = cameraRegion;
    mapRef.current?.animateToRegion(cameraRegion);
  }, [cameraRegion]);

  function reportMapPress({ latitude, longitude }: LatLng): void {
    onMapPress?.({ lat: latitude, lon: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      initialRegion={cameraRegion}
      customMapStyle={isDark ? DARK_MAP_STYLE : []}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // The map also receives presses on markers and polygons, each with its own `action`.
        if (!action || action === 'press') reportMapPress(coordinate);
      }}
      // A press on the label of a park or a peak does not reach `onPress`.
      onPoiClick={({ nativeEvent }) => reportMapPress(nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {polygons.map((polygon) => (
        <GoogleMapPolygon
          key={polygon.id}
          {...polygon}
          selectionColor={polygon.id === selectedPolygonId ? colors.heading : undefined}
          onPress={onPolygonPress}
        />
      ))}
      {markers.map((marker) => (
        // A marker is drawn to a bitmap once, so a change of appearance needs a new key.
        <GoogleMapMarker
          key={`${marker.id}:${marker.color}:${marker.text}`}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}

interface GoogleMapPolygonProps extends MapPolygon {
  selectionColor?: string;
  onPress?: (id: string) => void;
}

const GoogleMapPolygon = memo(function GoogleMapPolygon({
  id,
  rings,
  color,
  selectionColor,
  onPress,
}: GoogleMapPolygonProps) {
  const geometry = useMemo(() => {
    const [coordinates, ...holes] = rings.map((ring) => ring.map(convertToLatLng));
    return { coordinates, holes };
  }, [rings]);
  return (
    <Polygon
      {...geometry}
      fillColor={color + POLYGON_FILL_ALPHA}
      strokeColor={selectionColor ?? color}
      strokeWidth={selectionColor ? SELECTED_POLYGON_STROKE_WIDTH : POLYGON_STROKE_WIDTH}
      tappable={onPress !== undefined}
      onPress={(event) => {
        // On iOS this event would bubble up as a press on the map at 0, 0.
        event.stopPropagation();
        onPress?.(id);
      }}
    />
  );
});
