import {mdiTuneVariant} from '@mdi/js';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import Choice from '@/components/Choice';
import Group from '@/components/Group';
import Sheet from '@/components/Sheet';
import {useEdition} from '@/hooks/useEdition';

import {categoriesOf, type Category} from '../categories';
import Chip from './Chip';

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
  return (
    <>
      <Chip
        role="button"
        label={`Filter, ${category.name}`}
        title={category.id ? category.name : 'Filter'}
        icon={mdiTuneVariant}
        look={category.id ? 'chosen' : 'plain'}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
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
