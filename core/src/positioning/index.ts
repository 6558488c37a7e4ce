export * from './announcements';
export * from './fusion';
export * from './readings';
