import type { Page } from '@playwright/test';
import path from 'node:path';

/** Runs in the page, so it can use nothing from outside itself. */
function findLayoutFaults(): string[] {
  const SLACK = 1;
  const faults = new Set<string>();
  const lines: { node: Node; left: number; right: number; top: number; bottom: number }[] = [];
  const quote = (node: Node) => `"${node.textContent?.trim().slice(0, 60)}"`;
  const seen = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

  function boxesOf(node: Node, from: number, length: number) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, from + length);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  }

  /** Holds one piece of a line against all that is around it, and keeps the part that is in view. */
  function place(node: Node, box: DOMRect) {
    // A font's box is taller than its letters, and than a tight line.
    const air = box.height / 5;
    const line = {
      node,
      left: box.left,
      right: box.right,
      top: box.top + air,
      bottom: box.bottom - air,
    };
    let scrolls = false;
    for (let outer = node.parentElement; outer; outer = outer.parentElement) {
      const style = getComputedStyle(outer);
      if (style.display === 'inline' || style.display === 'contents') continue;
      const edge = outer.getBoundingClientRect();
      if (/auto|scroll/.test(style.overflowY) || outer === document.body) scrolls = true;
      const sticksOut =
        line.left < edge.left - SLACK ||
        line.right > edge.right + SLACK ||
        (!scrolls && (line.top < edge.top - SLACK || line.bottom > edge.bottom + SLACK));
      const painted =
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderTopWidth !== '0px';
      if (sticksOut && style.overflowX !== 'visible') faults.add(`clipped: ${quote(node)}`);
      else if (sticksOut && painted) faults.add(`overflows its box: ${quote(node)}`);
      if (style.overflowY !== 'visible') {
        line.top = Math.max(line.top, edge.top);
        line.bottom = Math.min(line.bottom, edge.bottom);
      }
      if (style.position === 'fixed') break;
    }
    if (line.left < -SLACK || line.right > innerWidth + SLACK)
      faults.add(`off the screen: ${quote(node)}`);
    lines.push(line);
  }

  // A dialog lies over the screen on purpose.
  const front = document.querySelector('[aria-modal="true"]') ?? document.body;
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!node.parentElement || !seen(node.parentElement)) continue;
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[^\s\-–—/]+/g)) {
      const boxes = boxesOf(node, index, word.length);
      for (const box of boxes) place(node, box);
      // Only an address may be longer than a line.
      const split = boxes.some((box) => box.top > (boxes[0]?.top ?? 0) + box.height / 2);
      if (split && !/@/.test(node.textContent ?? '')) faults.add(`broken word: "${word}"`);
    }
  }

  lines.forEach((one, index) => {
    for (const other of lines.slice(index + 1)) {
      const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
      const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
      if (across > SLACK && down > SLACK)
        faults.add(`overlap: ${quote(one.node)} and ${quote(other.node)}`);
    }
  });

  // A control draws its own words, out of a Range's reach.
  const ruler = document.createElement('canvas').getContext('2d');
  for (const control of front.querySelectorAll<HTMLInputElement | HTMLSelectElement>(
    'select, input[placeholder]',
  )) {
    if (!ruler || !seen(control)) continue;
    const words = 'options' in control ? control.selectedOptions[0]?.text : control.placeholder;
    const style = getComputedStyle(control);
    ruler.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
    const room =
      control.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
    if (ruler.measureText(words ?? '').width > room + SLACK) faults.add(`clipped: "${words}"`);
  }
  return [...faults];
}

/** Text that is cut off, leaves its box or the screen, breaks in mid-word, or lies on other text. */
export const layoutFaults = (page: Page): Promise<string[]> => page.evaluate(findLayoutFaults);

/** Makes the window as tall as what it scrolls, so that a list draws all its rows for the checks. */
export async function showWholeScreen(page: Page, window: { width: number; height: number }) {
  let { height } = window;
  for (let tries = 0; tries < 6; tries += 1) {
    await page.setViewportSize({ width: window.width, height });
    const hidden = await page.evaluate(async () => {
      for (let frames = 0; frames < 2; frames += 1) await new Promise(requestAnimationFrame);
      const scrollers = [...document.querySelectorAll('div')].filter(
        (box) =>
          box.scrollHeight > box.clientHeight &&
          box.checkVisibility({ visibilityProperty: true }) &&
          /auto|scroll/.test(getComputedStyle(box).overflowY),
      );
      const boxes = [document.documentElement, ...scrollers];
      return Math.max(...boxes.map((box) => box.scrollHeight - box.clientHeight));
    });
    if (hidden <= 0) return;
    height += hidden;
  }
}

/** With WALK_SHOTS=DIR, saves a picture there, as NAME-WIDTH.png. */
export async function saveShot(page: Page, name: string) {
  const folder = process.env.WALK_SHOTS;
  if (!folder) return;
  await page.screenshot({ path: path.join(folder, `${name}-${page.viewportSize()?.width}.png`) });
}
