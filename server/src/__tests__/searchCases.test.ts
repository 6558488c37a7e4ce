// Texts that once found nothing, each on its own small map.
import {describeWithRealData, realFile} from './realData';
import {newStore, serve} from './testServer';

describeWithRealData('search, from the map file to the answer', () => {
  test.each([
    ['other-name', 'NGI', 'Northern General Infirmary'],
    ['other-name-alt', 'old granary', 'Municipal Playhouse'],
    ['abbreviation', 'St Annes Hospital', "Saint Anne's Hospital"],
    ['abbreviation-split-street', 'Kölnerstraße 5', 'Adler'],
    ['ampersand', 'hart and finch', 'Hart & Finch'],
    ['address', 'Kiln Row 14', 'Kiln Row 14'],
    ['address-town', 'Kiln Row 3, Newbury', 'Bright Teeth'],
  ])('%s: "%s" finds %s', async (map, text, name) => {
    const {call} = await serve(
      await newStore('SQLite', [realFile(`../cases/${map}.osm`)]),
    );
    const {body} = await call(`GET /places?q=${encodeURIComponent(text)}`);
    expect(body.places[0].name).toBe(name);
  });
});
