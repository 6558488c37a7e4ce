import type {Edition, Facility} from '../contract';

/** Whether a search for this type finds the place. `no` is about wheelchairs: to a blind traveller, such a toilet is still a toilet. */
export function offersFacility(
  facilities: readonly Facility[],
  wanted: string,
  edition?: Edition,
): boolean {
  return facilities.some(
    ({type, access}) =>
      type === wanted && (access !== 'no' || edition === 'blind'),
  );
}
