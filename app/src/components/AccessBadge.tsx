import {mdiAlert, mdiCheckBold, mdiCloseThick, mdiHelp} from '@mdi/js';
import {type Access, accessWords} from '@navmap/core';
import {View} from 'react-native';

import {useEdition} from '@/hooks/useEdition';
import {useTextScale} from '@/hooks/useTextScale';

import {classes} from './classes';
import Icon from './Icon';
import Words from './Words';

export const ACCESS_LOOKS = {
  yes: {icon: mdiCheckBold, tone: 'good', surface: 'bg-good-tint'},
  limited: {icon: mdiAlert, tone: 'caution', surface: 'bg-caution-tint'},
  no: {icon: mdiCloseThick, tone: 'bad', surface: 'bg-bad-tint'},
  unknown: {icon: mdiHelp, tone: 'muted', surface: 'bg-field'},
} as const;

export default function AccessBadge({
  access,
  text,
}: {
  access: Access;
  text?: string;
}) {
  const edition = useEdition();
  const {icon, tone, surface} = ACCESS_LOOKS[access];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 self-start rounded px-2 py-0.5',
        surface,
      )}>
      <Icon path={icon} tone={tone} size={14 * Math.sqrt(useTextScale())} />
      <Words variant="tag" tone={tone} className="shrink">
        {text ?? accessWords(access, edition)}
      </Words>
    </View>
  );
}
