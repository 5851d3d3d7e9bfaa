import { fileURLToPath } from 'node:url';

// One folder up from this file in the source, and from the bundle in the package.
const beside = (name: string): string => fileURLToPath(new URL(`../${name}`, import.meta.url));

export const MIGRATIONS_DIR = beside('migrations');
export const CONTENT_DIR = beside('content');
export const WEB_DIR = beside('web');
