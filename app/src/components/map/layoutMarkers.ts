import type {LatLng} from '@navmap/core';

import {type Camera, dpPerDegree, northStretch, type Size} from './camera';
import type {Cluster} from './clusters';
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

const NAMES_FROM_ZOOM = 18;
/** An entrance this far from the middle of another marker is not under it. */
const CLEAR_DP = 34;
/** More along the diagonal, where one's badge of access would be under the other, or over it. */
const BADGE_DP = 8;
/** Straight away from that marker first, and then ever further round it. */
const TURNS_ASIDE = [0, 1, -1, 2, -2, 3, -3, 4].map(n => (n * Math.PI) / 4);
/** What a face covers of its 48 dp target. */
const FACE_DP = {entrance: 32, other: 42};
const LONGEST_NAME = 20;
/** Generous, as no text can be measured before it is drawn. */
const LETTER_WIDTH = {narrow: 0.58, wide: 1};
/** Chinese, Japanese and Korean letters, and emoji, come after this code point. */
const FIRST_WIDE_LETTER = 0x2e80;

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

function clearDp(east: number, south: number) {
  const alongBadges = (east - south) ** 2 / (2 * (east ** 2 + south ** 2) || 1);
  return CLEAR_DP + BADGE_DP * alongBadges ** 2;
}

/** The nearest spot that is clear of `others`, or null if it is clear where it stands. */
function stepAside(box: Box, others: readonly Box[]) {
  const over = ({x, y}: Pick<Box, 'x' | 'y'>) =>
    others.find(other => {
      const east = x - other.x;
      const south = y - other.y;
      return east ** 2 + south ** 2 < (clearDp(east, south) - 1) ** 2;
    });
  const cover = over(box);
  if (!cover) {
    return null;
  }
  const away = Math.atan2(box.y - cover.y, box.x - cover.x);
  const spots = TURNS_ASIDE.map(turn => {
    const east = Math.cos(away + turn);
    const south = Math.sin(away + turn);
    const dp = clearDp(east, south);
    return {x: cover.x + dp * east, y: cover.y + dp * south};
  });
  return spots.find(spot => !over(spot)) ?? spots[0];
}

/** Where a name may stand: below, above, right, left, or far enough down or up to pass a larger marker. */
function nameOffsets(width: number, height: number) {
  const across = (FACE_DP.entrance + width) / 2 + 1;
  const near = (FACE_DP.entrance + height) / 2 + 1;
  const far = (FACE_DP.other + height) / 2 + 1;
  return [
    ...[near, -near].map(downDp => ({rightDp: 0, downDp})),
    ...[across, -across].map(rightDp => ({rightDp, downDp: 0})),
    ...[far, -far].map(downDp => ({rightDp: 0, downDp})),
  ];
}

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
 * A marker for each cluster. Entrances step aside from a marker that would hide them. With a `textScale`, at close
 * zoom, each lone entrance has its place's name beside it, wherever that covers no marker and no other name.
 */
export function layoutMarkers(
  clusters: Record<'entrances' | 'others', readonly Cluster[]>,
  camera: Camera,
  size: Size,
  textScale: number | null,
): PlacedMarker[] {
  const {centre, zoom} = camera;
  const east = dpPerDegree(zoom);
  const south = -east * northStretch(centre);
  const place = (some: readonly Cluster[], side: number) =>
    some.map(cluster => ({
      marker: {cluster, at: cluster[0]} as PlacedMarker,
      x: (cluster[0].lng - centre.lng) * east,
      y: (cluster[0].lat - centre.lat) * south,
      width: side,
      height: side,
    }));
  const others = place(clusters.others, FACE_DP.other);
  const entrances = place(clusters.entrances, FACE_DP.entrance);

  for (const box of entrances) {
    const aside = stepAside(box, others);
    if (aside) {
      Object.assign(box, aside);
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
      const room = nameOffsets(width, height)
        .map(offset => ({
          offset,
          x: x + offset.rightDp,
          y: y + offset.downDp,
          width,
          height,
        }))
        .find(
          box =>
            Math.abs(box.x) <= (size.width - width) / 2 &&
            Math.abs(box.y) <= (size.height - height) / 2 &&
            !taken.some(other => overlap(box, other)),
        );
      if (room) {
        taken.push(room);
        marker.caption = {...caption, ...room.offset};
      }
    }
  }
  return [...others, ...entrances].map(({marker}) => marker);
}
