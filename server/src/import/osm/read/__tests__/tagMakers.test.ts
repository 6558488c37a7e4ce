import {townFile} from '../../../../__tests__/testServer';
import {describeWithRealData, realFile} from '../../../../__tests__/realData';
import {buildNetwork} from '../../../network/buildNetwork';
import {readOsm} from '../../readOsm';
import {networkTags} from '../tagMakers';

async function expectSameNetwork(file: string) {
  const extract = await readOsm(file);
  const whole = JSON.stringify(buildNetwork(extract));
  const slim = await readOsm(file, undefined, networkTags());
  expect(slim.ways.some(({tags}) => tags['addr:street'])).toBe(false);
  expect(JSON.stringify(buildNetwork(slim)) === whole).toBe(true);
}

test('the network reads none of the tags that are dropped', () =>
  expectSameNetwork(townFile('town.osm')));

describeWithRealData('a real station', () => {
  test('gives the same network too', () =>
    expectSameNetwork(realFile('zurich-hb.osm.pbf')));
});
