export * from './formats';
export * from './translator';
export * from './wording';
