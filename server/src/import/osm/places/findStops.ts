import {groupBy, lowest, widened} from '@navmap/engine';

import type {OsmRelation, Tags} from '../extract';
import type {IndexedMap} from '../indexed/IndexedMap';
import {distanceTo, ElementIndex} from '../indexed/indexes';
import type {MapElement} from '../indexed/MapElement';
import {isOutOfUse} from '../vocabulary';

/** A stop's pole, its platform and the spot where the vehicle halts lie within this of each other. */
const SAME_STOP_M = 25;
/** Where no route ties them, a platform is a pole's only this close, and not across the street. */
const BESIDE_POLE_M = 4;

type Mode = 'bus' | 'tram';

/** One side of a street's stop, with every element that maps it. */
export interface Stop {
  /** Where travellers wait, if that is mapped. */
  element: MapElement;
  /** Only the vehicle's spot on the road or the tracks is mapped, so the side is not known. */
  isOnRoad: boolean;
  tags: Tags;
  modes: Set<Mode>;
  /** The last stop of each route that takes travellers on here. */
  destinations: string[];
}

interface Call {
  route: OsmRelation;
  boards: boolean;
}

const modeOf = ({route}: Tags): Mode => (route === 'tram' ? 'tram' : 'bus');

function callsByMember(relations: OsmRelation[]): Map<string, Call[]> {
  const calls = relations
    .filter(({tags}) => /^(bus|trolleybus|tram)$/.test(tags.route ?? ''))
    .flatMap(route => {
      const stops = route.members.filter(({role}) =>
        /stop|platform/.test(role),
      );
      // The older way of mapping holds both directions in one route.
      const isOneWay = !route.members.some(({role}) => /ward/.test(role));
      return stops.map(({type, id, role}, at) => ({
        id: type[0] + id,
        route,
        boards:
          isOneWay && !role.endsWith('exit_only') && at < stops.length - 1,
      }));
    });
  return groupBy(calls, ({id}) => id);
}

function modesOf(tags: Tags, calls: Call[]): Set<Mode> {
  const modes = new Set(calls.map(({route}) => modeOf(route.tags)));
  if (
    tags.highway === 'bus_stop' ||
    [tags.bus, tags.trolleybus].includes('yes')
  ) {
    modes.add('bus');
  }
  if (tags.railway === 'tram_stop' || tags.tram === 'yes') {
    modes.add('tram');
  }
  return modes;
}

const isPartOfStop = (tags: Tags) =>
  (/^(bus_stop|platform)$/.test(tags.highway ?? '') ||
    /^(tram_stop|platform)$/.test(tags.railway ?? '') ||
    /^(platform|stop_position)$/.test(tags.public_transport ?? '')) &&
  tags.amenity !== 'bus_station' &&
  !isOutOfUse(tags);

/** The nodes of `parts` that lie on a road or on tracks. */
function onRoads(map: IndexedMap, parts: MapElement[]): Set<MapElement> {
  const byNode = new Map(
    parts.filter(({shape}) => shape === 'node').map(one => [one.nodes[0], one]),
  );
  const found = new Set<MapElement>();
  for (const way of map.tagged('highway railway')) {
    const {highway = '', railway} = way.tags;
    const isRoad =
      way.shape === 'line' &&
      (railway === 'tram' ||
        !/^(|footway|path|platform|steps|cycleway|corridor)$/.test(highway));
    for (const node of isRoad ? way.nodes : []) {
      if (byNode.has(node)) {
        found.add(byNode.get(node)!);
      }
    }
  }
  return found;
}

/** A stop while its parts are being gathered. */
interface Gathered extends Omit<Stop, 'destinations'> {
  calls: Call[];
}

/** A pole stands for its stop; then a platform; then the spot where the vehicle halts. */
const rankOf = ({isOnRoad, element}: Gathered) =>
  isOnRoad ? 2 : element.shape === 'node' ? 0 : 1;

/** Adds a part to the stop among `others` that it belongs to, if there is one. */
function joinedStop(part: Gathered, others: Gathered[]): boolean {
  const gapM = ({element}: Gathered) =>
    part.element.shape === 'node'
      ? distanceTo(element, part.element.point)
      : distanceTo(part.element, element.point);
  const near = others.filter(
    stop => rankOf(stop) < rankOf(part) && gapM(stop) <= SAME_STOP_M,
  );
  const onItsRoutes = near.filter(({calls}) =>
    calls.some(call => part.calls.some(({route}) => route === call.route)),
  );
  const isLikeIt = (stop: Gathered) =>
    part.isOnRoad
      ? !stop.tags.name || !part.tags.name || stop.tags.name === part.tags.name
      : gapM(stop) <= BESIDE_POLE_M;
  const stop = lowest(onItsRoutes, gapM) ?? lowest(near.filter(isLikeIt), gapM);
  if (!stop) {
    return false;
  }
  stop.tags = {...part.tags, ...stop.tags};
  part.modes.forEach(mode => stop.modes.add(mode));
  // One halt may serve both sides of the street, and then its routes say nothing of this one.
  if (!part.isOnRoad || near.length === 1 || onItsRoutes.length === 1) {
    stop.calls = [...stop.calls, ...part.calls];
  }
  return true;
}

/** Bus and tram stops, each once. */
export function findStops(map: IndexedMap, relations: OsmRelation[]): Stop[] {
  const callsAt = callsByMember(relations);
  const elements = map.tagged('highway railway public_transport', isPartOfStop);
  const halts = onRoads(map, elements);
  const parts = elements.map((element): Gathered => {
    const {id, tags} = element;
    const calls = callsAt.get(id) ?? [];
    const isOnRoad =
      halts.has(element) || tags.public_transport === 'stop_position';
    return {element, tags, calls, isOnRoad, modes: modesOf(tags, calls)};
  });
  const index = new ElementIndex(elements);
  const stops = new Map<MapElement, Gathered>();
  for (const part of parts.sort((a, b) => rankOf(a) - rankOf(b))) {
    const around = index.touching(widened(part.element.box, SAME_STOP_M));
    if (
      !joinedStop(
        part,
        around.flatMap(element => stops.get(element) ?? []),
      )
    ) {
      stops.set(part.element, part);
    }
  }
  return [...stops.values()]
    .filter(({modes}) => modes.size > 0)
    .map(({calls, ...stop}) => ({
      ...stop,
      destinations: [
        ...new Set(calls.filter(({boards}) => boards).map(({route}) => route)),
      ].flatMap(({tags}) => tags.to ?? []),
    }));
}
