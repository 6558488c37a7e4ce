import Button from '@/components/Button';
import Sheet from '@/components/Sheet';

export default function LeaveSheet({
  onStay,
  onLeave,
}: {
  onStay: () => void;
  onLeave: () => void;
}) {
  return (
    <Sheet title="End guidance?" onClose={onStay}>
      <Button title="Keep going" onPress={onStay} />
      <Button title="End guidance" look="danger" onPress={onLeave} />
    </Sheet>
  );
}
