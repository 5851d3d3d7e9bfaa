/** Customers' text must not drive a terminal, so control and direction characters become spaces. */
export const printable = (text: string): string =>
  text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ');

export type Cell = string | number | boolean | null | undefined;

/** Aligned columns under a heading row, or `whenEmpty`. Every cell is made printable. */
export function table(headings: string[], rows: Cell[][], whenEmpty = 'None.'): string {
  if (rows.length === 0) return whenEmpty;
  const lines = [headings, ...rows].map((row) => row.map((cell) => printable(String(cell ?? ''))));
  const widths = headings.map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );
  return lines
    .map((line) =>
      line
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
