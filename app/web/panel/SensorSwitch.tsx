import {type PrimitiveAtom, useAtom} from 'jotai';

export default function SensorSwitch({
  name,
  state,
}: {
  name: string;
  state: PrimitiveAtom<boolean>;
}) {
  const [on, setOn] = useAtom(state);
  return (
    <label>
      <input type="checkbox" checked={on} onChange={() => setOn(!on)} />
      {name}
    </label>
  );
}
