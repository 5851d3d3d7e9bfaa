import type { Writers } from '../draft';

export type AccountLetter = never;

export const accountWriters: Writers<AccountLetter> = {};
