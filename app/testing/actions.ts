import {fireEvent, screen} from '@testing-library/react-native';

import {pass, press, settle} from './openApp';

/** Types into a field, and pauses for long enough to be answered. */
export async function type(label: string, text: string) {
  const fields = screen.getAllByLabelText(label);
  fireEvent.changeText(
    fields.find(field => 'onChangeText' in field.props)!,
    text,
  );
  await pass(300);
  await settle();
}

/** From either Home. */
export async function openPlace(name = 'City Library') {
  await press('Search');
  await press(new RegExp(`^${name}`));
}

export function expectShown(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

export function expectGone(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    expect(screen.queryByText(text)).toBeNull();
  }
}
