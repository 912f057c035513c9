import axe from 'axe-core';

/** Runs in the page. */
function layoutFaults() {
  const faults = [];
  const name = element => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], #announcer');
  const scrolls = element =>
    element && (getComputedStyle(element).overflowY === 'auto' || scrolls(element.parentElement));

  const controls = document.querySelectorAll(
    'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], button',
  );
  for (const control of [...controls].filter(isShown)) {
    const { width, height, bottom } = control.getBoundingClientRect();
    if (width < 43.9 || height < 43.9) faults.push(`small target: ${name(control)}`);
    if (bottom > innerHeight + 1 && !scrolls(control.parentElement))
      faults.push(`out of reach: ${name(control)}`);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    if (!node.data.trim() || !isShown(node.parentElement)) continue;
    const range = document.createRange();

    // Addresses and codes may break anywhere. Words may not.
    for (const word of node.data.includes('@') ? [] : node.data.matchAll(/\p{L}{2,}/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const isCode = word[0] === word[0].toUpperCase();
      if (!isCode && range.getClientRects().length > 1) faults.push(`broken word: ${word[0]}`);
    }

    range.selectNodeContents(node);
    const box = range.getBoundingClientRect();
    let [scrollsX, scrollsY] = [false, false];
    for (let parent = node.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
      const cutX =
        !scrollsX &&
        overflowX === 'hidden' &&
        (box.left < frame.left - 1 || box.right > frame.right + 1);
      const cutY =
        !scrollsY &&
        overflowY === 'hidden' &&
        (box.top < frame.top - 2 || box.bottom > frame.bottom + 2);
      if (cutX || cutY) faults.push(`cut off: ${node.data.slice(0, 40)}`);
    }
  }
  return faults;
}

export async function axeFaults(page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
  const { violations } = await page.evaluate('document.fonts.ready.then(() => axe.run())');
  return violations.map(
    ({ id, nodes }) =>
      `${id}: ${nodes[0].html.replace(/(class|style)="[^"]*"/g, '').slice(0, 200)}`,
  );
}

/** Axe's violations, targets under 44 px or below the screen, and text that is cut off or broken mid-word. */
export const audit = async page => [
  ...(await axeFaults(page)),
  ...new Set(await page.evaluate(layoutFaults)),
];

/** `look` photographs the screen into that folder, and adds its faults to `faults`. */
export function inspector(page, folder) {
  const faults = [];
  let step = 0;
  async function look(screen) {
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.screenshot({
      path: `screenshots/${folder}/${String(++step).padStart(2, '0')}-${screen}.png`,
    });
    faults.push(...(await audit(page)).map(fault => `${screen}: ${fault}`));
  }
  return { look, faults };
}
