import {type ClassValue, clsx} from 'clsx';
import {twMerge} from 'tailwind-merge';

export const classes = (...names: ClassValue[]) => twMerge(clsx(names));
