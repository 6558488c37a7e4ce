import {mdiStairs} from '@mdi/js';
import type {IndoorKind} from '@navmap/core';
import {Circle, Path, Text} from 'react-native-svg';

import {glyph} from '@/components/map/faces/drawing';
import ShapeView from '@/components/map/faces/ShapeView';
import {type Colour, colour, textStyle} from '@/constant/theme';

import {type Floor, roomName, type Shape} from '../floorContents';
import type {PlanLayout} from '../planLayout';

const FILLS: Record<IndoorKind, Colour> = {
  outline: 'hairline',
  corridor: 'white',
  area: 'white',
  room: 'tint',
  toilet: 'tint',
  lift: 'tint',
  stairs: 'caution-tint',
  door: 'white',
};
const NAME_SIZE_DP = 12;
const LETTER_WIDTH_DP = NAME_SIZE_DP * 0.55;
const STAIRS_SIZE_DP = 14;

/** A name is drawn only where it fits. The list below the plan has them all. */
function Mark({shape, layout}: {shape: Shape; layout: PlanLayout}) {
  const {kind} = shape.properties;
  const name = roomName(shape);
  if (!name && kind !== 'door' && kind !== 'stairs') {
    return null;
  }
  const {x, y, clearDp} = layout.middleOf(shape);
  if (kind === 'door') {
    return (
      <Circle cx={x} cy={y} r={2} fill={colour.white} stroke={colour.ink} />
    );
  }
  if (kind === 'stairs') {
    return <ShapeView {...glyph(mdiStairs, 'caution', STAIRS_SIZE_DP, x, y)} />;
  }
  const lines = name.split(' ');
  const halfWidth =
    (Math.max(...lines.map(line => line.length)) * LETTER_WIDTH_DP) / 2;
  const halfHeight = (lines.length * NAME_SIZE_DP) / 2;
  if (Math.max(halfWidth, halfHeight) > clearDp * 1.2) {
    return null;
  }
  return lines.map((line, index) => (
    <Text
      key={index}
      x={x}
      y={y - halfHeight + (index + 0.85) * NAME_SIZE_DP}
      textAnchor="middle"
      fontSize={NAME_SIZE_DP}
      fontFamily={textStyle('tag', 1).fontFamily}
      fill={colour.ink}>
      {line}
    </Text>
  ));
}

export default function PlanShapes({
  floor,
  layout,
}: {
  floor: Floor;
  layout: PlanLayout;
}) {
  const shapes = floor.geojson.features;
  return (
    <>
      {shapes.map((shape, index) => {
        const {kind} = shape.properties;
        return (
          shape.geometry.type !== 'Point' && (
            <Path
              key={index}
              d={layout.pathOf(shape)}
              fill={colour[FILLS[kind]]}
              fillRule="evenodd"
              stroke={colour.outline}
              strokeLinejoin="round"
            />
          )
        );
      })}
      <Path
        d={shapes
          .filter(({properties}) => properties.kind === 'outline')
          .map(layout.pathOf)
          .join('')}
        fill="none"
        stroke={colour.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {shapes.map((shape, index) => (
        <Mark key={index} shape={shape} layout={layout} />
      ))}
    </>
  );
}
