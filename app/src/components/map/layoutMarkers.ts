import type {LatLng, NamedFacility} from '@navmap/core';

import {type Camera, dpPerDegree, northStretch, type Size} from './camera';
import {type Cluster, clusterFacilities} from './clusters';
import {type Caption, CAPTION_DP} from './surfaceTypes';

export interface PlacedMarker {
  cluster: Cluster;
  at: LatLng;
  caption?: Caption;
}

/** In dp east and south of the middle of the view. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const NAMES_FROM_ZOOM = 18;
/** An entrance this far from the middle of the marker over it can be seen and pressed. */
const PEEK_DP = 28;
/** What a face covers of its 48 dp target. */
const FACE_DP = {entrance: 32, other: 42};
const LONGEST_NAME = 20;
/** Generous, as no text can be measured before it is drawn. */
const LETTER_WIDTH = {narrow: 0.58, wide: 1};
/** Chinese, Japanese and Korean letters, and emoji, come after this code point. */
const FIRST_WIDE_LETTER = 0x2e80;

const isEntrance = ({type}: NamedFacility) => type === 'entrance';

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

function captionOf(name: string, textScale: number) {
  const all = [...name];
  const letters =
    all.length > LONGEST_NAME ? [...all.slice(0, LONGEST_NAME - 1), '…'] : all;
  const sizeDp = CAPTION_DP.size * textScale;
  const ems = letters.reduce(
    (sum, letter) =>
      sum +
      (letter.codePointAt(0)! < FIRST_WIDE_LETTER
        ? LETTER_WIDTH.narrow
        : LETTER_WIDTH.wide),
    1,
  );
  return {
    text: letters.join(''),
    sizeDp,
    widthDp: Math.ceil(ems * sizeDp),
    heightDp: Math.ceil(CAPTION_DP.line * textScale),
  };
}

/**
 * The markers for what the layers show. Entrances are grouped apart from the rest, so that hundreds of shops cannot
 * bury one toilet, and step aside from a marker that would hide them. With a `textScale`, at close zoom, each lone
 * entrance has its place's name below or above it, wherever that covers no marker and no other name.
 */
export function layoutMarkers(
  shown: readonly NamedFacility[],
  camera: Camera,
  size: Size,
  before: readonly PlacedMarker[],
  textScale: number | null,
): PlacedMarker[] {
  const {centre, zoom} = camera;
  const east = dpPerDegree(zoom);
  const south = -east * northStretch(centre);
  const clustersBefore = before.map(({cluster}) => cluster);
  const place = (some: NamedFacility[], side: number) =>
    clusterFacilities(some, camera, clustersBefore).map(cluster => ({
      marker: {cluster, at: cluster[0]} as PlacedMarker,
      x: (cluster[0].lng - centre.lng) * east,
      y: (cluster[0].lat - centre.lat) * south,
      width: side,
      height: side,
    }));
  const others = place(
    shown.filter(one => !isEntrance(one)),
    FACE_DP.other,
  );
  const entrances = place(shown.filter(isEntrance), FACE_DP.entrance);

  for (const box of entrances) {
    const over = others.find(
      ({x, y}) => Math.hypot(box.x - x, box.y - y) < PEEK_DP,
    );
    if (over) {
      const away = Math.atan2(box.y - over.y, box.x - over.x);
      box.x = over.x + PEEK_DP * Math.cos(away);
      box.y = over.y + PEEK_DP * Math.sin(away);
      box.marker.at = {
        lng: centre.lng + box.x / east,
        lat: centre.lat + box.y / south,
      };
    }
  }

  if (textScale !== null && zoom >= NAMES_FROM_ZOOM) {
    const taken: Box[] = [...others, ...entrances];
    for (const {marker, x, y} of entrances) {
      if (marker.cluster.length > 1) {
        continue;
      }
      const caption = captionOf(marker.cluster[0].placeName, textScale);
      const {widthDp: width, heightDp: height} = caption;
      // Close by, or else far enough to pass a larger marker beside it.
      const room = Object.values(FACE_DP)
        .map(side => (side + height) / 2 + 1)
        .flatMap(reach => [reach, -reach])
        .map(offsetDp => ({offsetDp, x, y: y + offsetDp, width, height}))
        .find(
          box =>
            Math.abs(box.x) <= (size.width - width) / 2 &&
            Math.abs(box.y) <= (size.height - height) / 2 &&
            !taken.some(other => overlap(box, other)),
        );
      if (room) {
        taken.push(room);
        marker.caption = {...caption, offsetDp: room.offsetDp};
      }
    }
  }
  return [...others, ...entrances].map(({marker}) => marker);
}
