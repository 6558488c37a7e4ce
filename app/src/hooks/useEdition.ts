import {useProvided} from '@/utils/useProvided';

import {LookContext} from './lookContext';

export const useEdition = () => useProvided(LookContext).edition;
