import type {Caution} from '../../contract';

/** Sentences that follow a step's own words. */
const CAUTION_WORDS: Record<
  Exclude<Caution['kind'], 'barrier' | 'street'>,
  string
> = {
  ford: 'A ford, where water crosses the path',
  stepping_stones: 'Stepping stones over water',
  tide: 'The tide can cover this path',
  hazard: 'The map marks a hazard on this path',
  ladder: 'A ladder',
  climbing: 'A steep mountain path',
  key: 'A key is needed',
  fee: 'There is a fee',
  customers: 'For customers only',
  hours: 'It may be shut at times',
  no_sidewalk: 'No sidewalk',
  platform: 'Mind the platform edge',
  pier: 'A pier, with water beside it',
  tracks: 'You may have to cross tram tracks',
};

export const barrierName = ({name}: Caution) =>
  name ?? 'barrier of unknown kind';

export function cautionWords(caution: Caution): string {
  const {kind, name} = caution;
  if (kind === 'street') {
    return `You may have to cross ${name ?? 'a road'}`;
  }
  return kind === 'barrier'
    ? `Mind the ${barrierName(caution)}`
    : CAUTION_WORDS[kind];
}
