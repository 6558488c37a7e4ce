import {View} from 'react-native';

import Choice from '@/components/Choice';
import Words from '@/components/Words';

export default function ChoiceField<Value>({
  label,
  options,
  isChosen,
  onChange,
}: {
  label: string;
  options: {title: string; value: Value}[];
  isChosen: (value: Value) => boolean;
  onChange: (value: Value) => void;
}) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <Words variant="label">{label}</Words>
      {options.map(({title, value}, index) => (
        <Choice
          key={index}
          title={title}
          checked={isChosen(value)}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
