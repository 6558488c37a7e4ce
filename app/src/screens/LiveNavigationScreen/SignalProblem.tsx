import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useDevice} from '@/device/useDevice';

/** Why guidance cannot follow the traveller. Guidance speaks it itself. */
export default function SignalProblem({
  note,
  denied,
}: {
  note: string;
  denied: boolean;
}) {
  const {openSystemSettings} = useDevice();
  return (
    <>
      <Notice kind="caution" text={note} />
      {denied && (
        <Button
          title="Settings"
          label="Settings of the phone"
          look="plain"
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
