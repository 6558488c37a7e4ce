import {LOCATION_PROBLEMS} from '@navmap/core';
import {View} from 'react-native';

import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useDevice} from '@/device/useDevice';

import {useSpokenOnce} from '../useSpokenOnce';

/** Says where the route starts, when that is not where the traveller is, and why. */
export default function StartSection({
  note,
  problem,
}: {
  note: string;
  problem: keyof typeof LOCATION_PROBLEMS | null;
}) {
  const {openSystemSettings} = useDevice();
  const text = problem ? `${LOCATION_PROBLEMS[problem].title}. ${note}` : note;
  useSpokenOnce(text, 'route start');
  return (
    <View className="gap-2 px-5 pb-4">
      <Notice kind="caution" text={text} />
      {problem && (
        <Button
          title="Settings"
          label="Settings of the phone"
          look="plain"
          className="min-h-12"
          onPress={openSystemSettings}
        />
      )}
    </View>
  );
}
