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
const RESIZE_DELAY_MS = 150;

async function writeScreenshot(page, fileStem) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileStem}.png`, animations: 'disabled' });
}

/**
 * Writes screenshots/NAME.SIZE.THEME.png for each size and theme, and ends at phone size.
 * `afterResize` restores what a new size changes, such as the scroll position.
 */
export async function captureScreen(
  page,
  name,
  { sizes = Object.keys(VIEWPORTS), afterResize = async () => {} } = {},
) {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.waitForTimeout(RESIZE_DELAY_MS);
    await afterResize();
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

/**
 * A `beforeEach` hook for specs that call `captureLargeText`. react-native-web reports a constant
 * `fontScale` of 1, so this replaces the constant with a global in the served scripts.
 */
export async function enableFontScaleEmulation({ page }) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replaceAll('fontScale:1,', 'fontScale:globalThis.emulatedFontScale??1,');
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. The resize event makes `useWindowDimensions` report the new `fontScale`. */
function setWindowFontScale(fontScale) {
  Object.assign(globalThis, { emulatedFontScale: fontScale });
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Writes screenshots/NAME.SIZE.large.png: both phone sizes with text at 200%. */
export async function captureLargeText(page, name) {
  for (const size of ['small', 'phone']) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(setWindowFontScale, LARGE_FONT_SCALE);
    await page.waitForTimeout(RESIZE_DELAY_MS);
    const content = await page.evaluate(createFontScaleCss, LARGE_FONT_SCALE);
    const styleElement = await page.addStyleTag({ content });
    await writeScreenshot(page, `${name}.${size}.large`);
    await styleElement.evaluate(element => element.remove());
    await page.evaluate(setWindowFontScale, 1);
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
