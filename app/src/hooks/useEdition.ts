import {LookContext} from './lookContext';
import {useProvided} from './useProvided';

export const useEdition = () => useProvided(LookContext).edition;
