import {mdiCheckboxBlankOutline, mdiCheckboxMarked} from '@mdi/js';

import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Icon from '@/components/Icon';
import Words from '@/components/Words';

/** Not Paper's Chip, which does not tell the browser whether it is checked. */
export default function AccessibleOnly({
  on,
  onTurn,
}: {
  on: boolean;
  onTurn: (on: boolean) => void;
}) {
  const tone = on ? 'deep' : 'ink';
  return (
    <Control
      role="checkbox"
      label="Accessible only"
      hint="Places marked accessible or limited"
      checked={on}
      onPress={() => onTurn(!on)}
      className={classes(
        'max-w-full flex-row items-center gap-2 rounded-full border px-4',
        on ? 'border-brand bg-tint' : 'border-hairline',
      )}>
      <Icon
        path={on ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
        size={20}
        tone={tone}
      />
      <Words variant="tag" tone={tone} className="shrink">
        Accessible only
      </Words>
    </Control>
  );
}
