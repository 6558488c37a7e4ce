import {mdiTuneVariant} from '@mdi/js';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import Choice from '@/components/Choice';
import {classes} from '@/components/classes';
import Control from '@/components/Control';
import Group from '@/components/Group';
import Icon from '@/components/Icon';
import Sheet from '@/components/Sheet';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

import {categoriesOf, type Category} from '../categories';

/** One chip, so that a screen reader passes one stop between the field and the results. */
export default function CategoryFilter({
  category,
  onChange,
}: {
  category: Category;
  onChange: (category: Category) => void;
}) {
  const edition = useEdition();
  const [open, setOpen] = useState(false);
  const tone = category.id ? 'deep' : 'ink';
  return (
    <>
      <Control
        role="button"
        label={`Filter, ${category.name}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={classes(
          'max-w-full flex-row items-center gap-2 rounded-full border px-4',
          category.id ? 'border-brand bg-tint' : 'border-hairline',
        )}>
        <Icon path={mdiTuneVariant} size={20} tone={tone} />
        <Words variant="tag" tone={tone} className="shrink">
          {category.id ? category.name : 'Filter'}
        </Words>
      </Control>
      {open && (
        <Sheet title="Search for" onClose={() => setOpen(false)}>
          <Group role="radiogroup" label="Category" className="gap-2">
            {categoriesOf(edition).map(option => (
              <Choice
                key={option.name}
                title={option.name}
                checked={option.id === category.id}
                onPress={() => {
                  onChange(option);
                  setOpen(false);
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
