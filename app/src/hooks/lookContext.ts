import type {Edition} from '@navmap/core';
import {createContext} from 'react';

import type {textStyles} from '@/constant/theme';

export const LookContext = createContext<{
  edition: Edition;
  textScale: number;
  text: ReturnType<typeof textStyles>;
} | null>(null);
