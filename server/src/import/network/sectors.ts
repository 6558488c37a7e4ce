import {turnDeg} from '@navmap/core';

import {headingFrom, type Joint, type Segment} from './Draft';

const INSIDE_DEG = 0.5;
export const ALONG_DEG = 0.2;

export const degreesApart = (a: number, b: number) => Math.abs(turnDeg(a, b));

/** Whether a way with no sides of its own leaves the joint along one of the lines. */
export const follows = (
  joint: Joint,
  arm: Segment,
  lines: {heading: number}[],
) =>
  !arm.street &&
  !arm.source.isSurface &&
  lines.some(
    ({heading}) => degreesApart(heading, headingFrom(joint, arm)) < ALONG_DEG,
  );

/** The heading of the ground that a segment stands for. An outline stands for the area on its left. */
export function groundHeading(joint: Joint, segment: Segment): number {
  const inward = segment.from === joint ? -INSIDE_DEG : INSIDE_DEG;
  const heading = headingFrom(joint, segment);
  return (heading + (segment.source.isSurface ? inward : 0) + 360) % 360;
}

/** Lines that leave a joint, in clockwise order, cut the ground around it into sectors. Sector i follows line i. */
export function sectorOf(heading: number, lines: {heading: number}[]): number {
  const sector = lines.findLastIndex(line => line.heading <= heading);
  return sector < 0 ? lines.length - 1 : sector;
}

export const clockwise = (a: {heading: number}, b: {heading: number}) =>
  a.heading - b.heading;
