import {createRouter, withPlaceAccess} from '@navmap/engine';

import {buildNetwork} from '../../import/network/buildNetwork';
import {buildOsmCity} from '../../import/osm/buildOsmCity';
import {readOsm} from '../../import/osm/readOsm';
import {hoursReaderFor} from '../../serving/openingHours';
import {realFile} from '../realData';

/** A real extract, at noon on a Tuesday. */
export async function openRealCity(file: string) {
  const extract = await readOsm(realFile(file));
  const {info, records: mapped} = buildOsmCity(extract, {});
  const records = withPlaceAccess(mapped);
  const network = buildNetwork(extract);
  const router = createRouter(network, records, info.bounds, {
    readHours: hoursReaderFor(info),
    now: () => Date.parse('2027-01-12T11:00:00Z'),
  });
  return {
    info,
    records,
    network,
    router,
    route: router.route as (request) => any,
  };
}

export type RealCity = Awaited<ReturnType<typeof openRealCity>>;
