import path from 'node:path';

import {exportChoices, exportRecords} from '../import/team/exportRecords';
import {isGeoJsonName} from '../import/team/readTeamFiles';
import {InputError} from '../InputError';
import {describeDamage} from '../store/damage';
import {openCity} from './openCity';
import {withExistingDatabase} from './withDatabase';
import {writeOut} from './writeOut';

export async function exportCommand(
  file: string | undefined,
  {data, only, replace}: {data: string; only?: string; replace?: boolean},
) {
  const choice = exportChoices.find(one => one === only);
  if (choice !== only) {
    throw new InputError(`--only takes one of: ${exportChoices.join(', ')}.`);
  }
  if (
    file !== undefined &&
    path.extname(file) &&
    isGeoJsonName(file) !== (choice === 'indoor')
  ) {
    throw new InputError(
      `${file} could not be imported again. Give --only indoor a name that ends in .geojson, and any other export one that ends in .csv.`,
    );
  }
  const {parts, unread} = await withExistingDatabase(data, openCity);
  const {map, team} = parts;
  if (unread.map || unread.team) {
    throw new InputError(describeDamage(Object.keys(unread)).join(' '));
  }
  if (!map) {
    throw new InputError('There is nothing to export. Import a map first.');
  }
  await writeOut(file, exportRecords(map.records, team, choice), {
    keepsOthers: !replace,
  });
}
