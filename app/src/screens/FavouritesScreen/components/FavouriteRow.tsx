import {mdiPencilOutline, mdiTrashCanOutline} from '@mdi/js';
import type {Favourite} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import {useTextScale} from '@/hooks/useTextScale';

/** What the name keeps at text size 1.0 before the buttons move under it. */
const NAME_WIDTH_DP = 170;

export default function FavouriteRow({
  favourite: {label, placeId, placeName},
  onRename,
  onDelete,
}: {
  favourite: Favourite;
  onRename: () => void;
  onDelete: () => void;
}) {
  const navigation = useNavigation();
  const flexBasis = NAME_WIDTH_DP * useTextScale();
  const detail = placeName ?? 'This place is no longer on the map';
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-hairline">
      <View className="max-w-full grow" style={{flexBasis}}>
        <Row
          title={label}
          detail={detail === label ? undefined : detail}
          className="min-h-16 border-b-0"
          onPress={
            placeName === null
              ? undefined
              : () => navigation.navigate('PlaceDetail', {placeId})
          }
        />
      </View>
      <View className="flex-row">
        <IconButton
          label={`Rename ${label}`}
          icon={mdiPencilOutline}
          onPress={onRename}
        />
        <IconButton
          label={`Delete ${label}`}
          icon={mdiTrashCanOutline}
          tone="bad"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
