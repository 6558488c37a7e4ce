import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. Finds small targets, and text that is cut off, spills out, or breaks inside a word. */
function layoutFaults() {
  const faults: string[] = [];
  // A control may hide its own words from screen readers, which hear its name instead. They can still be seen.
  const shown = (element: Element) =>
    element.checkVisibility() &&
    !(element.closest('[aria-checked]') ?? element).closest(
      '#panel, [aria-hidden=true]',
    );
  for (const control of document.querySelectorAll(
    'button, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch]',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 47.5) {
      faults.push(`Small target: ${control.ariaLabel}, ${width} x ${height}`);
    }
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (
      !shown(text.parentElement!) ||
      text.parentElement!.closest('svg, textarea')
    ) {
      continue;
    }
    const range = document.createRange();
    for (const word of text.textContent!.matchAll(/\p{L}{2,12}(?!\p{L})/gu)) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      if (
        range.getClientRects().length > 1 &&
        !/\p{L}/u.test(text.textContent![word.index - 1] ?? '')
      ) {
        faults.push(`Broken word: ${word[0]}`);
      }
    }
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    let [scrollsAcross, scrollsDown] = [false, false];
    for (
      let box = text.parentElement;
      box && ink.width > 0;
      box = box.parentElement
    ) {
      const {overflowX, overflowY} = getComputedStyle(box);
      const {left, right, top, bottom} = box.getBoundingClientRect();
      scrollsAcross ||= overflowX === 'auto' || overflowX === 'scroll';
      scrollsDown ||= overflowY === 'auto' || overflowY === 'scroll';
      const cutAcross =
        !scrollsAcross &&
        overflowX === 'hidden' &&
        (ink.left < left - 1 || ink.right > right + 1);
      const cutDown =
        !scrollsDown &&
        overflowY === 'hidden' &&
        (ink.top < top - 2 || ink.bottom > bottom + 2);
      if (cutAcross || cutDown) {
        faults.push(`Clipped: ${text.textContent}`);
        break;
      }
    }
  }
  return faults;
}

/** axe finds nothing, every target is 48 dp or more, and no text is clipped. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate('Boolean(window.axe)'))) {
    await page.evaluate(axe.source);
  }
  const {violations}: axe.AxeResults = await page.evaluate(
    'axe.run({resultTypes: ["violations"]})',
  );
  expect(
    violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    ),
  ).toEqual([]);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
}
