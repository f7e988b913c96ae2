const VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};
const LAYOUT_DELAY_MS = 400;

/** Writes screenshots/NAME.SIZE.THEME.png for each size and theme, and ends at phone size. */
export async function captureScreen(page, name, sizes = Object.keys(VIEWPORTS)) {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${size}.${colorScheme}.png` });
    }
  }
}
