import {useTextScale} from '@/hooks/useTextScale';

/** Past this text size, what stands above the map or the list would leave too little of it. */
const LARGEST_ROOMY_SCALE = 1.3;

export const useLargeText = () => useTextScale() > LARGEST_ROOMY_SCALE;
