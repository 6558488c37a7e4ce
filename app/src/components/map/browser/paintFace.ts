import {colour} from '@/constant/theme';

import {COUNT_FONT, type Face} from '../faces/drawing';

/** There are only a few dozen different paths. */
const parsedPaths = new Map<string, Path2D>();

function parsed(path: string): Path2D {
  if (!parsedPaths.has(path)) {
    parsedPaths.set(path, new Path2D(path));
  }
  return parsedPaths.get(path)!;
}

/** Paints a face around the pen's origin. */
export function paintFace(
  pen: CanvasRenderingContext2D,
  {scale = 1, shapes, count}: Face,
) {
  pen.scale(scale, scale);
  for (const {path, fill, opacity = 1, rim, place} of shapes) {
    pen.save();
    if (place) {
      pen.transform(place.scale, 0, 0, place.scale, place.x, place.y);
    }
    pen.globalAlpha = opacity;
    pen.fillStyle = colour[fill];
    pen.fill(parsed(path));
    if (rim) {
      pen.lineJoin = 'round';
      pen.lineWidth = rim.widthDp;
      pen.strokeStyle = colour[rim.tone];
      pen.stroke(parsed(path));
    }
    pen.restore();
  }
  if (count) {
    pen.font = `${count.sizeDp}px ${COUNT_FONT}`;
    pen.textAlign = 'center';
    pen.fillStyle = colour[count.tone];
    pen.fillText(String(count.value), 0, count.baseline);
  }
}
