import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

import { GoogleMapView } from '../GoogleMapView';

jest.useFakeTimers();

const CENTER = { lat: 60, lon: 10 };
const OUTER_RING = [CENTER, { lat: 60.1, lon: 10 }, { lat: 60, lon: 10.1 }];
const HOLE = [
  { lat: 60.01, lon: 10.01 },
  { lat: 60.02, lon: 10.01 },
  { lat: 60.01, lon: 10.02 },
];

function renderMap(props = {}) {
  render(
    <GoogleMapView
      accessibilityLabel="Map"
      region={{ center: CENTER, radiusKm: 25 }}
      polygons={[{ id: 'forest', rings: [OUTER_RING, HOLE], color: '#23863F' }]}
      markers={[
        {
          id: 'origin',
          kind: 'origin',
          coordinates: CENTER,
          color: '#0059B8',
          accessibilityLabel: 'Origin',
        },
      ]}
      {...props}
    />,
  );
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
}

test('uses Google as the provider', () => {
  renderMap();
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
});

test('opens on a region that spans the radius', () => {
  renderMap();
  expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: expect.closeTo(0.45),
    longitudeDelta: expect.closeTo(0.9),
  });
});

test('draws a polygon in its color, with its holes', () => {
  renderMap();
  const { coordinates, holes, strokeColor } = screen.UNSAFE_getByType(Polygon).props;
  expect([coordinates[1], holes[0][0], strokeColor]).toEqual([
    { latitude: 60.1, longitude: 10 },
    { latitude: 60.01, longitude: 10.01 },
    '#23863F',
  ]);
});

test('draws a marker at its coordinates', () => {
  renderMap();
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({ latitude: 60, longitude: 10 });
});

test('reports a pressed polygon by id', () => {
  const onPolygonPress = jest.fn();
  renderMap({ onPolygonPress });
  const polygon = screen.UNSAFE_getByType(Polygon);

  fireEvent(polygon, 'press', { stopPropagation: jest.fn() });

  expect(polygon.props.tappable).toBe(true);
  expect(onPolygonPress).toHaveBeenCalledWith('forest');
});

test('stops a polygon press from bubbling up to the map', () => {
  const event = { stopPropagation: jest.fn() };
  renderMap({ onPolygonPress: jest.fn() });

  fireEvent(screen.UNSAFE_getByType(Polygon), 'press', event);

  expect(event.stopPropagation).toHaveBeenCalled();
});

test.each(['press', 'poiClick'])('reports a %s event as coordinates', (eventName) => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

test('does not report a marker press as a map press', () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  fireEvent(screen.getByLabelText('Map'), 'press', {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onMapPress).not.toHaveBeenCalled();
});
