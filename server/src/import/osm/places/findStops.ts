import {groupBy, lowest, metresBetween} from '@navmap/engine';

import type {OsmRelation, Tags} from '../extract';
import type {IndexedMap} from '../indexed/IndexedMap';
import {distanceTo} from '../indexed/indexes';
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

/** Bus and tram stops, each once: a pole takes in its platform, and either the spot where the vehicle halts. */
export function findStops(map: IndexedMap, relations: OsmRelation[]): Stop[] {
  const calls = callsByMember(relations);
  const parts = map.tagged('highway railway public_transport', isPartOfStop);
  const halts = onRoads(map, parts);
  const isHalt = (part: MapElement) =>
    halts.has(part) || part.tags.public_transport === 'stop_position';
  const rankOf = (part: MapElement) =>
    isHalt(part) ? 2 : part.shape === 'node' ? 0 : 1;

  const stops: (Stop & {calls: Call[]})[] = [];
  for (const part of parts.sort((a, b) => rankOf(a) - rankOf(b))) {
    const own = calls.get(part.id) ?? [];
    const modes = modesOf(part.tags, own);
    const gapM = ({element}: Stop) =>
      part.shape === 'node'
        ? distanceTo(element, part.point)
        : distanceTo(part, element.point);
    const sharesRoute = (stop: {calls: Call[]}) =>
      stop.calls.some(call => own.some(({route}) => route === call.route));
    const near = stops.filter(
      stop =>
        rankOf(stop.element) < rankOf(part) &&
        metresBetween(stop.element.point, part.point) < 4 * SAME_STOP_M &&
        gapM(stop) <= SAME_STOP_M,
    );
    const same =
      lowest(near.filter(sharesRoute), gapM) ??
      lowest(
        near.filter(stop =>
          isHalt(part)
            ? (stop.tags.name ?? part.tags.name) ===
              (part.tags.name ?? stop.tags.name)
            : gapM(stop) <= BESIDE_POLE_M,
        ),
        gapM,
      );
    if (same) {
      same.tags = {...part.tags, ...same.tags};
      modes.forEach(mode => same.modes.add(mode));
      // One halt may serve both sides of the street, and then its routes say nothing of this one.
      if (
        !isHalt(part) ||
        near.length === 1 ||
        near.filter(sharesRoute).length === 1
      ) {
        same.calls.push(...own);
      }
    } else {
      const {tags} = part;
      const isOnRoad = isHalt(part);
      stops.push({
        element: part,
        isOnRoad,
        tags,
        modes,
        calls: [...own],
        destinations: [],
      });
    }
  }
  return stops
    .filter(({modes}) => modes.size > 0)
    .map(({calls: served, ...stop}) => ({
      ...stop,
      destinations: [
        ...new Set(served.filter(({boards}) => boards).map(({route}) => route)),
      ].flatMap(({tags}) => tags.to ?? []),
    }));
}
