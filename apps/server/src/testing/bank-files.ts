import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { isDebit, type NachaEntry } from '../rails/nacha/entry';
import { readNacha, type ReadEntry } from '../rails/nacha/reader';
import { NachaWriter } from '../rails/nacha/writer';
import { DEMO_SETTINGS } from '../sandbox/settings';

/** Gives new empty folders, which are removed after the test file. */
export function useFolders(): () => string {
  const root = mkdtempSync(join(tmpdir(), 'payday-bank-'));
  afterAll(() => rmSync(root, { recursive: true }));
  return () => mkdtempSync(join(root, 'files-'));
}

export const entriesAt = (path: string): ReadEntry[] => [...readNacha(readFileSync(path, 'ascii'))];

/** A bank's answer to one of our entries: a return, or with a C code a notice of change. */
export function answerTo(sent: NachaEntry, code: string, corrected_data = ''): NachaEntry {
  return {
    ...sent,
    transaction_code: sent.transaction_code.charAt(0) + (isDebit(sent.transaction_code) ? 6 : 1),
    amount_cents: code.startsWith('C') ? 0 : sent.amount_cents,
    trace: '021000020000001',
    notice: { code, original_trace: sent.trace, original_bank_id: '11000000', corrected_data },
  };
}

export function bankText(entries: NachaEntry[]): string {
  const date = '2027-02-03';
  const writer = new NachaWriter({
    bank: DEMO_SETTINGS.bank,
    companyName: 'Demo Lender',
    date,
    time: '06:00',
    modifier: 'A',
    number: 1,
  });
  for (const entry of entries) {
    const holds = isDebit(entry.transaction_code) ? 'debits' : 'credits';
    writer.add({ sec: 'WEB', holds, description: 'RETURN', effective_date: date }, entry);
  }
  return writer.end();
}

export function saveIn(folder: string, text: string): string {
  const path = join(folder, 'returns.ach');
  writeFileSync(path, text);
  return path;
}
