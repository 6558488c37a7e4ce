import type {Tags} from '../extract';
import type {IndexedMap} from '../indexed/IndexedMap';
import {isInformationOffice} from '../places/categories';
import {parseAccess} from '../vocabulary';
import {finding, isOpenToAll, type Finding} from './finding';

function kindOf(tags: Tags) {
  if (tags.amenity === 'reception_desk') {
    return 'Reception';
  }
  return (
    (tags.amenity === 'help_desk' || isInformationOffice(tags)) && 'Information'
  );
}

export function mappedServiceDesks(map: IndexedMap): Finding[] {
  return map
    .tagged('amenity tourism', tags => kindOf(tags) && isOpenToAll(tags))
    .map(desk => {
      const {tags} = desk;
      const name = !isInformationOffice(tags) && tags.name;
      return finding(
        'service_desk',
        desk,
        parseAccess(tags.wheelchair),
        tags,
        name || kindOf(tags),
      );
    });
}
