import Group from '@/components/Group';
import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {placeIcon} from '@/constant/layerIcons';

import Chip from './Chip';

/** Each name is a word that the search knows as a kind of place. */
const KINDS = {
  Toilet: FACILITY_ICONS.toilet,
  Pharmacy: placeIcon('pharmacy'),
  Cafe: placeIcon('cafe'),
  Groceries: placeIcon('supermarket'),
  'Bus stop': placeIcon('bus_stop'),
  Doctor: placeIcon('doctors'),
};

export default function KindChips({onPick}: {onPick: (word: string) => void}) {
  return (
    <Group
      label="Kinds of place"
      className="flex-row flex-wrap gap-2 px-5 pt-3">
      {Object.entries(KINDS).map(([word, icon]) => (
        <Chip
          key={word}
          role="button"
          label={word}
          title={word}
          icon={icon}
          look="suggested"
          onPress={() => onPick(word)}
        />
      ))}
    </Group>
  );
}
