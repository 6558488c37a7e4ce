import {type Needs, WHEELCHAIR_NEEDS} from '../../contract';

/** The sources of these limits are in docs/guidance.md. */
export const MOBILITY_AIDS: readonly {name: string; needs: Needs}[] = [
  {name: 'Manual wheelchair', needs: WHEELCHAIR_NEEDS},
  {
    name: 'Power wheelchair',
    needs: {...WHEELCHAIR_NEEDS, maxKerbCm: 5, maxSlopePercent: 10},
  },
  {
    name: 'Walking frame',
    needs: {
      ...WHEELCHAIR_NEEDS,
      maxSlopePercent: 6,
      minWidthCm: 80,
      avoidCobbles: true,
    },
  },
];

const figure = (value: number) => Math.round(value * 10) / 10;
export const centimetreWords = (value: number) => `${figure(value)} cm`;
export const slopeWords = (percent: number) => `${figure(percent)}%`;

/** "Kerbs up to 3 cm, slopes up to 8.3%, at least 90 cm wide" */
export function needsWords(needs: Needs): string {
  return [
    `Kerbs up to ${centimetreWords(needs.maxKerbCm)}`,
    `slopes up to ${slopeWords(needs.maxSlopePercent)}`,
    `at least ${centimetreWords(needs.minWidthCm)} wide`,
    ...(needs.avoidCobbles ? ['avoids cobbles'] : []),
  ].join(', ');
}
