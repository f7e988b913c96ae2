/** The last, `phone`, is the size that every test continues at. */
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};
/** What the keyboard leaves of the small phone, plus the tab bar that only a browser keeps. */
const KEYBOARD_VIEWPORT = { width: 320, height: 568 - 20 - 216 + 53 };
const LARGE_FONT_SCALE = 2;
const LAYOUT_DELAY_MS = 400;

async function writeScreenshot(page, fileStem) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileStem}.png` });
}

/** Writes screenshots/NAME.SIZE.THEME.png for each size and theme, and ends at phone size. */
export async function captureScreen(page, name, sizes = Object.keys(VIEWPORTS)) {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await writeScreenshot(page, `${name}.${size}.${colorScheme}`);
    }
  }
}

/**
 * Runs in the page. A browser ignores the system's text size and `maxFontSizeMultiplier`, so this
 * returns a style sheet that scales each text within the limit found in its React props.
 */
function createFontScaleCss(fontScale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return 1;
  }

  const rules = [...document.querySelectorAll('[dir=auto], input')].map((element, index) => {
    const scale = Math.min(fontScale, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      ${lineHeight === 'normal' ? '' : `line-height: calc(${lineHeight} * ${scale}) !important;`}
    }`;
  });
  return rules.join('\n');
}

/** Writes screenshots/NAME.SIZE.large.png: both phone sizes with text at 200%. */
export async function captureLargeText(page, name) {
  for (const size of ['small', 'phone']) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const content = await page.evaluate(createFontScaleCss, LARGE_FONT_SCALE);
    const styleElement = await page.addStyleTag({ content });
    await writeScreenshot(page, `${name}.${size}.large`);
    await styleElement.evaluate(element => element.remove());
  }
}

/** Writes screenshots/NAME.small.keyboard.png: `field` in focus, in what the keyboard leaves. */
export async function captureWithKeyboard(page, name, field) {
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await field.blur();
  await field.focus();
  await writeScreenshot(page, `${name}.small.keyboard`);
  await page.setViewportSize(VIEWPORTS.phone);
}
