const SCREENSHOT_DIRECTORY = 'test-results/screenshots';

// Runs in the page.
const findScrollState = () => {
  const root =
    document.querySelector('[aria-modal]') ?? document.getElementById('phone');
  const scroller = [...root.querySelectorAll('div')].find(
    element =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return { scroller, scrollTop: scroller?.scrollTop };
};

const saveFullLengthScreenshot = async (page, path) => {
  const scrollState = await page.evaluateHandle(findScrollState);
  const hiddenHeight = await scrollState.evaluate(
    ({ scroller }) => scroller && scroller.scrollHeight - scroller.clientHeight,
  );
  if (!hiddenHeight) {
    return;
  }
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await page.screenshot({ path });
  await page.setViewportSize({ width, height });
  await scrollState.evaluate(({ scroller, scrollTop }) => {
    scroller.scrollTop = scrollTop;
  });
};

/** Saves NAME.png, and NAME-full.png if the screen scrolls. */
export const saveScreenshots = async (page, name) => {
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });
  await saveFullLengthScreenshot(
    page,
    `${SCREENSHOT_DIRECTORY}/${name}-full.png`,
  );
};
