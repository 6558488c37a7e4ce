import {mdiPencilOutline, mdiTrashCanOutline, mdiUndo} from '@mdi/js';
import type {Favourite} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import {useTapGuard} from '@/hooks/useTapGuard';
import {useTextScale} from '@/hooks/useTextScale';

/** What the name keeps at text size 1.0 before the buttons move under it. */
const NAME_WIDTH_DP = 170;

export default function FavouriteRow({
  favourite: {label, placeId, placeName},
  isDeleted,
  onUndo,
  onRename,
  onDelete,
}: {
  favourite: Favourite;
  isDeleted: boolean;
  onUndo: () => void;
  onRename: () => void;
  onDelete: () => void;
}) {
  const navigation = useNavigation();
  const guard = useTapGuard();
  const flexBasis = NAME_WIDTH_DP * useTextScale();
  const isOnMap = placeName !== null;
  const detail = placeName ?? 'This place is no longer on the map';
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-hairline">
      <View className="max-w-full grow" style={{flexBasis}}>
        <Row
          title={label}
          detail={detail === label ? undefined : detail}
          struck={isDeleted}
          // In the place of the arrow, so that the name wraps as it did.
          className={classes(
            'min-h-16 border-b-0',
            isOnMap && isDeleted && 'pr-9',
          )}
          onPress={
            !isOnMap || isDeleted
              ? undefined
              : () => navigation.navigate('PlaceDetail', {placeId})
          }
        />
      </View>
      <View className="flex-row">
        {/* Undo is not where Delete was, so a second tap does nothing. */}
        <IconButton
          label={`${isDeleted ? 'Undo deleting' : 'Rename'} ${label}`}
          icon={isDeleted ? mdiUndo : mdiPencilOutline}
          className={classes(isDeleted && 'bg-tint')}
          disabled={isDeleted && !isOnMap}
          onPress={guard(isDeleted ? onUndo : onRename)}
        />
        <IconButton
          label={`Delete ${label}`}
          icon={mdiTrashCanOutline}
          tone="bad"
          disabled={isDeleted}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
