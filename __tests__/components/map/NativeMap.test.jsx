import '../../services/device/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Overlay } from 'react-native-maps';

import NativeMap from '../../../src/components/map/NativeMap';

const boatAt = (latitude, longitude) => ({
  id: 'installation',
  title: 'Boat',
  colour: '#002682',
  latitude,
  longitude,
});

const phoneAt = (latitude, longitude) => ({
  ...boatAt(latitude, longitude),
  id: 'phone',
});

function showMap(props) {
  render(<NativeMap markers={[]} radarTiles={[]} {...props} />);
  fireEvent(screen.root, 'mapReady', { nativeEvent: {} });
  return screen.UNSAFE_getByType(MapView);
}

const regionFor = (...markers) => showMap({ markers }).props.region;

test('a marker gets a titled pin in its colour', () => {
  showMap({ markers: [boatAt(60, 5)] });

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    title: 'Boat',
    pinColor: '#002682',
    coordinate: { latitude: 60, longitude: 5 },
  });
});

test('two markers are framed with room around them', () => {
  const region = regionFor(boatAt(60, 5), phoneAt(58, 9));

  expect(region).toMatchObject({ latitude: 59, longitude: 7 });
  expect(region.latitudeDelta).toBeGreaterThan(2);
  expect(region.longitudeDelta).toBeGreaterThan(4);
});

test('a lone marker is shown with its surroundings', () => {
  expect(regionFor(boatAt(60, 5)).latitudeDelta).toBeGreaterThan(0.1);
});

test('markers on both sides of the date line are framed the short way', () => {
  const region = regionFor(boatAt(-17, 179), phoneAt(-17, -177));

  expect(region.longitude).toBe(-179);
  expect(region.longitudeDelta).toBeLessThan(10);
});

test('a fix that wanders by metres leaves the frame alone', () => {
  const before = regionFor(boatAt(60.0001, 5.0002));

  expect(regionFor(boatAt(60.0003, 5.0001))).toEqual(before);
});

test('without markers the map keeps its own frame', () => {
  expect(regionFor()).toBeUndefined();
});

test('a radar tile lies between its north-east and south-west corners', () => {
  const bounds = { north: 61, south: 60, east: 6, west: 4 };
  const tile = { image: { uri: 'rain.png' }, bounds };

  showMap({ radarTiles: [tile] });

  expect(screen.UNSAFE_getByType(Overlay).props.bounds).toEqual([
    [61, 6],
    [60, 4],
  ]);
});

test('the map goes dark with the app', () => {
  const map = showMap({ dark: true });

  expect(map.props.userInterfaceStyle).toBe('dark');
});
