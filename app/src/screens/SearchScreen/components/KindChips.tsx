import {Chip} from 'react-native-paper';

import Group from '@/components/Group';
import Icon from '@/components/Icon';
import {FACILITY_ICONS} from '@/constant/facilityIcons';
import {placeIcon} from '@/constant/layerIcons';
import {colour, TARGET_DP, textStyle} from '@/constant/theme';
import {useTextScale} from '@/hooks/useTextScale';

/** Each name is a word that the search knows as a kind of place. */
const KINDS = {
  Toilet: FACILITY_ICONS.toilet,
  Pharmacy: placeIcon('pharmacy'),
  Cafe: placeIcon('cafe'),
  Groceries: placeIcon('supermarket'),
  'Bus stop': placeIcon('bus_stop'),
  Doctor: placeIcon('doctors'),
};
const FRAME = {
  borderRadius: TARGET_DP / 2,
  borderWidth: 0,
  paddingLeft: 4,
  backgroundColor: colour.field,
};

export default function KindChips({onPick}: {onPick: (word: string) => void}) {
  const type = textStyle('tag', useTextScale());
  const label = {
    ...type,
    color: colour.ink,
    marginLeft: 4,
    marginRight: 10,
    marginVertical: (TARGET_DP - type.lineHeight) / 2,
  };
  return (
    <Group
      label="Kinds of place"
      className="flex-row flex-wrap gap-2 px-5 pt-3">
      {Object.entries(KINDS).map(([word, icon]) => (
        <Chip
          key={word}
          compact
          accessibilityLabel={word}
          icon={() => <Icon path={icon} size={18} tone="action" />}
          style={FRAME}
          textStyle={label}
          maxFontSizeMultiplier={1}
          onPress={() => onPick(word)}>
          {word}
        </Chip>
      ))}
    </Group>
  );
}
