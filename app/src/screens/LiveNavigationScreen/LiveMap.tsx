import type {ComponentProps} from 'react';

import GuidanceMap from '@/components/guidance/GuidanceMap';
import {useHeading} from '@/hooks/useHeading';

/** Apart from the screen, so that a turn of the compass redraws only the map. */
export default function LiveMap(props: ComponentProps<typeof GuidanceMap>) {
  return <GuidanceMap {...props} heading={useHeading()} />;
}
