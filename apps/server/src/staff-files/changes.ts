import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { printable } from '../cli/text';
import type { Faults } from './faults';

export const importOptions = {
  dryRun: z.boolean().default(false).describe('check it and say what would change, saving nothing'),
  replace: z.boolean().default(false).describe('also remove what the import does not hold'),
};

/** What an import does, by the names of its rows. */
export interface Changes {
  added: string[];
  changed: string[];
  unchanged: string[];
  removed: string[];
  /** Not in the import, and left as they are. */
  kept: string[];
}

export interface Plan<Old, New> {
  changes: Changes;
  /** To delete: the removed rows, and the old form of the changed ones. */
  stale: Old[];
  /** To insert. A changed row keeps the columns that the import does not hold, such as its id. */
  fresh: New[];
  /** The whole table afterwards. */
  after: New[];
}

export function planImport<New extends object, Old extends New>(
  stored: Old[],
  incoming: New[],
  nameOf: (row: New) => string,
  replace: boolean,
): Plan<Old, New> {
  const changes: Changes = { added: [], changed: [], unchanged: [], removed: [], kept: [] };
  const plan: Plan<Old, New> = { changes, stale: [], fresh: [], after: [...incoming] };
  const unmatched = new Map(stored.map((row) => [nameOf(row), row]));
  for (const row of incoming) {
    const name = nameOf(row);
    const old = unmatched.get(name);
    unmatched.delete(name);
    const merged = { ...old, ...row };
    if (isDeepStrictEqual(merged, old)) {
      changes.unchanged.push(name);
      continue;
    }
    changes[old ? 'changed' : 'added'].push(name);
    plan.fresh.push(merged);
    if (old) plan.stale.push(old);
  }
  for (const [name, old] of unmatched) {
    changes[replace ? 'removed' : 'kept'].push(name);
    (replace ? plan.stale : plan.after).push(old);
  }
  return plan;
}

/** The rows' values, with a fault for each name that comes twice. */
export function withoutRepeats<Row>(
  rows: { place: string; values: Row }[],
  nameOf: (row: Row) => string,
  faults: Faults,
): Row[] {
  const places = new Map<string, string>();
  for (const { place, values } of rows) {
    const name = nameOf(values);
    const first = places.get(name);
    if (first) faults.add(place, `${name} is also in ${first}. Keep one of them.`);
    else places.set(name, place);
  }
  return rows.map(({ values }) => values);
}

export function describeChanges(subject: string, changes: Changes): string[] {
  const { added, changed, unchanged, removed, kept } = changes;
  const counts = Object.entries({ added, changed, unchanged, removed }).map(
    ([word, names]) => `${names.length} ${word}`,
  );
  const lists = Object.entries({ Added: added, Changed: changed, Removed: removed })
    .filter(([, names]) => names.length > 0)
    .map(([word, names]) => `  ${word}: ${names.join(', ')}`);
  const others = `  ${kept.length} not in this import, and kept. --replace removes them.`;
  return [`${subject}: ${counts.join(', ')}.`, ...lists, ...(kept.length > 0 ? [others] : [])];
}

export function importReport(lines: string[], dryRun: boolean): string {
  return [...lines, dryRun ? 'Dry run: nothing was saved.' : 'Saved.'].map(printable).join('\n');
}
