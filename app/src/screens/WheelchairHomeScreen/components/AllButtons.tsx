import type {Layer} from '@navmap/core';
import {memo} from 'react';
import {Button} from 'react-native-paper';

import {colour, TARGET_DP, textStyle} from '@/constant/theme';
import {useTextScale} from '@/hooks/useTextScale';

/** Both are always there, so that one press reaches either state from any other. */
export default memo(function AllButtons({
  layers,
  onTurn,
}: {
  layers: readonly Layer[];
  onTurn: (layers: readonly Layer[], on: boolean) => void;
}) {
  const text = textStyle('tag', useTextScale());
  return [true, false].map(on => (
    <Button
      key={String(on)}
      compact
      mode="contained"
      buttonColor={colour.field}
      textColor={colour.ink}
      maxFontSizeMultiplier={1}
      style={{borderRadius: TARGET_DP / 2, alignSelf: 'center'}}
      contentStyle={{minHeight: TARGET_DP, minWidth: TARGET_DP}}
      labelStyle={[
        text,
        {marginHorizontal: 5, marginVertical: 0, letterSpacing: 0},
      ]}
      onPress={() => onTurn(layers, on)}>
      {on ? 'All on' : 'All off'}
    </Button>
  ));
});
