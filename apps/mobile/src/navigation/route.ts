/** Where a screen lives. Route files are plain data, so that browser tests can import them. */
export interface Route {
  /** Its address in the web build and in links. Parameters travel in the query. */
  path: string;
  /** Who can open it: someone signed out, or someone signed in. */
  access: 'guest' | 'customer';
  /** Readers for parameters that are not text. */
  parse?: Record<string, (text: string) => unknown>;
}
