import {aFacility, aPlace, spot} from '@testing/fixtures';
import {onMap} from '@testing/onMap';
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
  aFacility('entrance', {
    id: 'f',
    placeId: 'museum',
    placeName: 'Museum',
    ...spot(-100, 80),
  }),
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

export const BAKERY = aPlace({
  id: 'p2',
  name: 'Bakery',
  category: 'bakery',
  ...spot(0, -50),
});

/** A place that is marked usable, at a guess for its door. */
export const aUsablePlace = (name: string, fields = {}) =>
  aFacility('entrance', {
    id: name,
    placeId: name,
    placeName: name,
    placeCategory: 'cafe',
    fromPlace: true,
    approximate: true,
    ...fields,
  });

const A_FACILITY =
  /^(Entrance|Toilet|Lift|Ramp|Accessible parking|Tactile path|Service desk), |^Group of/;

const nameOf = (element): string =>
  element.props.accessibilityLabel ?? element.props['aria-label'];

/** The controls that can be reached. It is many times quicker than a query by role, which the long journeys need. */
export function controls(node = screen.UNSAFE_root, found = []) {
  const {props} = node;
  if (props['aria-hidden'] || props.testID === 'map') {
    return found;
  }
  if (
    typeof node.type === 'string' &&
    (props.role ?? props.accessibilityRole)
  ) {
    found.push({
      node,
      role: props.role ?? props.accessibilityRole,
      name:
        nameOf(node) ??
        node
          .findAll(({type}) => type === 'Text')
          .map(text => text.props.children)
          .join(''),
      checked: props['aria-checked'] ?? props.accessibilityState?.checked,
    });
  }
  for (const child of node.children) {
    if (typeof child !== 'string') {
      controls(child, found);
    }
  }
  return found;
}

export const names = (role: string, name = /./): string[] =>
  controls()
    .filter(one => one.role === role && name.test(one.name))
    .map(one => one.name);

export const checked = (role: string): string[] =>
  controls()
    .filter(one => one.role === role && one.checked)
    .map(one => one.name);

export async function press(name: string | RegExp, role?: string) {
  const found = controls().filter(
    one =>
      (role ? one.role === role : one.role !== 'heading') &&
      (typeof name === 'string' ? one.name === name : name.test(one.name)),
  );
  expect(found.map(one => one.name)).toHaveLength(1);
  fireEvent.press(found[0].node);
  await settle();
}

export const markers = () => onMap('marker').map(nameOf);

export const facilityMarkers = () =>
  markers().filter(name => A_FACILITY.test(name));

export const facilityRows = () => names('button', A_FACILITY);

export const markerNamed = (name: RegExp) =>
  onMap('marker').find(marker => name.test(nameOf(marker)));

export async function pressMarker(name: RegExp) {
  fireEvent.press(markerNamed(name));
  await settle();
}

/** The traveller drags the map, and leaves it this wide. */
export async function dragMapTo({lat, lng}, widthDeg = 0.004) {
  fireEvent(
    onMap('map')[0],
    'regionChangeComplete',
    {latitude: lat, longitude: lng, longitudeDelta: widthDeg},
    {isGesture: true},
  );
  await settle();
}
