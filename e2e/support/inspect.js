import axe from 'axe-core';

const SMALLEST_TARGET = 48;
const SMALLEST_TEXT = 12;

/** As a phone's large-text setting does, it scales the type and nothing else. */
export const enlargeText = (page, scale) =>
  page.evaluate((factor) => {
    const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
      (element) => !element.closest('[aria-hidden="true"]'),
    );
    const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
    texts.forEach((element, index) => {
      const most = element.closest('[role="tablist"]') ? 1.2 : factor;
      element.style.fontSize = `${sizes[index] * most}px`;
    });
  }, scale);

const layoutFaults = ({ target, text }) => {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 40);
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const small = shown(
    'button, input, select, textarea, [role="tab"], [role="radio"], [role="checkbox"]',
  ).filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < target);
  const texts = shown('[dir="auto"]');
  const tiny = texts.filter((element) => parseFloat(getComputedStyle(element).fontSize) < text);
  const cut = texts.filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  });
  // Every icon is as wide as it is high, and what a browser draws for one that it lacks is not.
  const pen = document.createElement('canvas').getContext('2d');
  pen.font = '100px MaterialDesignIcons';
  const blank = [...document.querySelectorAll('[dir="auto"][aria-hidden="true"]')].filter(
    (element) =>
      getComputedStyle(element).fontFamily.includes('MaterialDesignIcons') &&
      Math.round(pen.measureText(element.textContent).width) !== 100,
  );
  return [
    ...blank.map((element) => `missing icon: ${nameOf(element.parentElement)}`),
    ...small.map((element) => `small target: ${nameOf(element)}`),
    ...tiny.map((element) => `tiny text: ${nameOf(element)}`),
    ...cut.map((element) => `off the screen: ${nameOf(element)}`),
  ];
};

export const findLayoutFaults = (page) =>
  page.evaluate(layoutFaults, { target: SMALLEST_TARGET, text: SMALLEST_TEXT });

/** What axe rates serious or critical, contrast included. */
export const findAccessFaults = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};
