import {aFacility, spot} from '@testing/fixtures';
import {settle} from '@testing/openApp';
import {fireEvent, screen} from '@testing-library/react-native';

/** Far enough apart to have a marker each, all within Home's first view and Radar's radius. */
export const FACILITIES = [
  aFacility('toilet', {id: 'a', placeName: 'Cafe', floor: 1, ...spot(40, 0)}),
  aFacility('toilet', {
    id: 'b',
    placeName: 'Park',
    access: 'unknown',
    ...spot(-60, 0),
  }),
  aFacility('toilet', {
    id: 'c',
    placeName: 'Pub',
    access: 'no',
    ...spot(0, -65),
  }),
  aFacility('lift', {id: 'd', placeName: 'Station', ...spot(0, 80)}),
  aFacility('ramp', {
    id: 'e',
    placeName: 'Bank',
    access: 'limited',
    ...spot(100, 70),
  }),
  aFacility('entrance', {id: 'f', placeName: 'Museum', ...spot(-100, 80)}),
  aFacility('entrance', {
    id: 'g',
    placeName: 'Shop',
    access: 'unknown',
    ...spot(-100, -90),
  }),
  aFacility('parking', {id: 'h', placeName: 'Square', ...spot(100, -100)}),
  aFacility('tactile_path', {
    id: 'i',
    placeName: 'Quay',
    access: 'unknown',
    ...spot(0, 160),
  }),
  aFacility('service_desk', {id: 'j', placeName: 'Hall', ...spot(0, -170)}),
];

const A_FACILITY =
  /^(Entrance|Toilet|Lift|Ramp|Accessible parking|Tactile path|Service desk), |^Group of/;

const nameOf = (element): string =>
  element.props.accessibilityLabel ?? element.props['aria-label'];

export const names = (role: string, name?: RegExp) =>
  screen.queryAllByRole(role, {name}).map(nameOf);

export const markers = () => screen.queryAllByTestId('marker').map(nameOf);

export const facilityMarkers = () =>
  markers().filter(name => A_FACILITY.test(name));

export const facilityRows = () => names('button', A_FACILITY);

export const checked = (role: string) =>
  screen.queryAllByRole(role, {checked: true}).map(nameOf);

/** The traveller drags the map, and leaves it this wide. */
export async function dragMapTo({lat, lng}, widthDeg = 0.004) {
  fireEvent(
    screen.getByTestId('map'),
    'regionChangeComplete',
    {latitude: lat, longitude: lng, longitudeDelta: widthDeg},
    {isGesture: true},
  );
  await settle();
}
