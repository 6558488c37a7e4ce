import {useAtomValue} from 'jotai';
import {type ReactNode, useMemo} from 'react';

import {editionAtom, textScaleAtom} from '@/atoms/settings';
import {textStyles} from '@/constant/theme';
import {LookContext} from '@/hooks/lookContext';
import {useSystemTextScale} from '@/hooks/useTextScale';

/** Listens once to what nearly every part reads. A subscription in each word and row would slow every list. */
export default function LookProvider({children}: {children: ReactNode}) {
  // Only the Edition picker is shown before there is a choice, and it reads the same in both.
  const edition = useAtomValue(editionAtom) ?? 'wheelchair';
  const textScale = Math.max(useSystemTextScale(), useAtomValue(textScaleAtom));
  const look = useMemo(
    () => ({edition, textScale, text: textStyles(textScale)}),
    [edition, textScale],
  );
  return <LookContext value={look}>{children}</LookContext>;
}
