import type {Route} from '@navmap/core';
import {View} from 'react-native';

import AccessBadge from '@/components/AccessBadge';
import Words from '@/components/Words';

export default function DoorDetails({route: {entrance}}: {route: Route}) {
  return (
    <View accessible className="items-start gap-2">
      <AccessBadge access={entrance.access} />
      {entrance.note ? <Words>{entrance.note}</Words> : null}
    </View>
  );
}
