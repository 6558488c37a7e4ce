import type {Phone} from './types';

/** Metro picks phone.android.ts or phone.ios.ts. */
export declare const phone: Phone;
