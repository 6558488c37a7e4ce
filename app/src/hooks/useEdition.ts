import type {Edition} from '@navmap/core';
import {useAtomValue} from 'jotai';

import {editionAtom} from '@/atoms/settings';

/** Only the Edition picker is shown before there is a choice, and it reads the same in both. */
export function useEdition(): Edition {
  return useAtomValue(editionAtom) ?? 'wheelchair';
}
