import Choice from '@/components/Choice';
import Group from '@/components/Group';
import Words from '@/components/Words';

export default function ChoiceField<Value>({
  label,
  options,
  chosen,
  onChange,
}: {
  label: string;
  options: {title: string; value: Value}[];
  chosen: Value;
  onChange: (value: Value) => void;
}) {
  return (
    <Group role="radiogroup" label={label} className="gap-2">
      <Words variant="label">{label}</Words>
      {options.map(({title, value}, index) => (
        <Choice
          key={index}
          title={title}
          checked={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </Group>
  );
}
