import {colour} from '@/constant/theme';

import {COUNT_FONT, type Face} from '../faces/drawing';
import {type Caption, CAPTION_FONT, captionAlign} from '../surfaceTypes';

const HALO_DP = 3.5;
/** From the middle of a line of text down to its baseline. */
const BASELINE_EMS = 0.35;

/** There are only a few dozen looks, and copying a picture is much quicker than filling its paths. */
const pictures = new Map<string, OffscreenCanvas>();

function drawShapes({sideDp, scale = 1, shapes}: Face, pixelRatio: number) {
  const side = Math.ceil(sideDp * pixelRatio);
  const picture = new OffscreenCanvas(side, side);
  const pen = picture.getContext('2d')!;
  const zoom = scale * pixelRatio;
  pen.lineJoin = 'round';
  for (const {path, fill, opacity = 1, rim, place} of shapes) {
    const outline = new Path2D(path);
    pen.setTransform(zoom, 0, 0, zoom, side / 2, side / 2);
    if (place) {
      pen.transform(place.scale, 0, 0, place.scale, place.x, place.y);
    }
    pen.globalAlpha = opacity;
    pen.fillStyle = colour[fill];
    pen.fill(outline);
    if (rim) {
      pen.lineWidth = rim.widthDp;
      pen.strokeStyle = colour[rim.tone];
      pen.stroke(outline);
    }
  }
  return picture;
}

/** Paints a face around the pen's origin, in the screen's own pixels. */
export function paintFace(
  pen: CanvasRenderingContext2D,
  face: Face,
  pixelRatio: number,
) {
  const {look, scale = 1, count} = face;
  const key = `${look} ${scale} ${pixelRatio}`;
  const picture = pictures.get(key) ?? drawShapes(face, pixelRatio);
  pictures.set(key, picture);
  const half = Math.round(picture.width / 2);
  pen.drawImage(picture, -half, -half);
  if (count) {
    const zoom = scale * pixelRatio;
    pen.font = `${count.sizeDp * zoom}px ${COUNT_FONT}`;
    pen.textAlign = 'center';
    pen.fillStyle = colour[count.tone];
    pen.fillText(String(count.value), 0, count.baseline * zoom);
  }
}

export function paintCaption(
  pen: CanvasRenderingContext2D,
  caption: Caption,
  pixelRatio: number,
) {
  const {text, sizeDp, widthDp, rightDp, downDp} = caption;
  const x = (rightDp - (Math.sign(rightDp) * widthDp) / 2) * pixelRatio;
  const baseline = (downDp + sizeDp * BASELINE_EMS) * pixelRatio;
  const widest = (widthDp - HALO_DP) * pixelRatio;
  pen.font = `${sizeDp * pixelRatio}px ${CAPTION_FONT}`;
  pen.textAlign = captionAlign(caption);
  pen.lineJoin = 'round';
  pen.lineWidth = HALO_DP * pixelRatio;
  pen.strokeStyle = colour.white;
  pen.strokeText(text, x, baseline, widest);
  pen.fillStyle = colour.ink;
  pen.fillText(text, x, baseline, widest);
}
