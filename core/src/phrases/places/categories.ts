/** Tags that are not the everyday word. */
const CATEGORY_WORDS = new Map([
  ['atm', 'cash machine'],
  ['doityourself', 'DIY shop'],
  ['doctors', 'doctor'],
  ['convenience', 'convenience shop'],
  ['alternative', 'alternative medicine'],
  ['centre', 'health centre'],
  ['public', 'public building'],
  ['townhall', 'town hall'],
  ['government', 'public office'],
  ['taxi', 'taxi rank'],
]);

export const categoryWords = (category: string) =>
  CATEGORY_WORDS.get(category) ?? category.replaceAll('_', ' ');
