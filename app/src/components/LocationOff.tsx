import {mdiMapMarkerOffOutline} from '@mdi/js';
import {LOCATION_PROBLEMS} from '@navmap/core';

import {useDevice} from '@/device/useDevice';
import {useSpoken} from '@/hooks/useSpoken';

import Button from './Button';
import EmptyState from './EmptyState';

export default function LocationOff({
  status,
}: {
  status: keyof typeof LOCATION_PROBLEMS;
}) {
  const {openSystemSettings} = useDevice();
  const {title, reason} = LOCATION_PROBLEMS[status];
  useSpoken(`${title}. ${reason}`, 'location');
  return (
    <EmptyState icon={mdiMapMarkerOffOutline} title={title} text={reason}>
      <Button
        title="Settings"
        label="Settings of the phone"
        look="secondary"
        onPress={openSystemSettings}
      />
    </EmptyState>
  );
}
