let hasWebGl: boolean | undefined;

/** Why no map can be drawn, or null. */
export function mapProblem(): string | null {
  hasWebGl ??= document.createElement('canvas').getContext('webgl2') !== null;
  return hasWebGl ? null : 'No map: this browser has WebGL switched off.';
}
