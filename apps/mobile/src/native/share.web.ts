import type { ShareOutcome } from './share';

/** The browser's share sheet, or the clipboard where it has none. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
  }
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return 'failed';
  }
}
