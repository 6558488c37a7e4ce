import {mdiHumanWhiteCane, mdiWheelchairAccessibility} from '@mdi/js';

export const EDITIONS = {
  blind: {
    name: 'Blind edition',
    summary: 'Speech and large lists. No map gestures.',
    icon: mdiHumanWhiteCane,
  },
  wheelchair: {
    name: 'Wheelchair edition',
    summary: 'A map of doors, toilets and lifts. Routes without stairs.',
    icon: mdiWheelchairAccessibility,
  },
};
