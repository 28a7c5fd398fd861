import AxeBuilder from '@axe-core/playwright';

import { sizes } from '../../../src/theme.js';
import { expect, test as base } from './fixtures.js';
import { listLayoutFaults } from './layoutFaults.js';
import { installRobotoFont } from './robotoFont.js';
import { saveScreenshots } from './screenshots.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const AUDIT_LANGUAGES = (process.env.AUDIT_LANGUAGES ?? 'en,de,ko').split(',');
const SHOULD_SAVE_SCREENSHOTS = Boolean(process.env.AUDIT_SCREENSHOTS);

const DISPLAYS = {
  // Only for its screenshots: what fits the small display fits this one.
  ...(SHOULD_SAVE_SCREENSHOTS && {
    normal: {
      viewport: { width: 390, height: 844 },
      languages: AUDIT_LANGUAGES,
    },
  }),
  small: { viewport: { width: 360, height: 640 }, languages: ['en'] },
  large: {
    viewport: { width: 320, height: 568 },
    languages: AUDIT_LANGUAGES,
    isTextLarge: true,
  },
};

const listAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#panel')
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
};

const auditPage = async (page, name, requiredElements) => {
  await page.evaluate(() => scrollTo(0, 0));
  const layoutFaults = await page.evaluate(listLayoutFaults, {
    minTargetSize: sizes.touchTarget,
    requiredElements,
  });
  expect.soft(layoutFaults, name).toEqual([]);
  if (SHOULD_SAVE_SCREENSHOTS) {
    await saveScreenshots(page, name);
  }
};

const createScreenAuditor = ({ page, app, panel, displayName, languages }) => {
  let currentLanguage = 'en';
  const switchLanguage = async language => {
    if (language !== currentLanguage) {
      const previousText = await app.root.textContent();
      await panel.setLanguage(language);
      await expect(app.root, `text in ${language}`).not.toHaveText(
        previousText,
      );
      currentLanguage = language;
    }
  };
  return async (screenName, { inView = [] } = {}) => {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    await expect(
      app.dialog.getByRole('button', { disabled: true }),
    ).toHaveCount(0);
    // Resolved first, because a locator matches only the English text.
    const requiredElements = await Promise.all(
      inView.map(locator => locator.elementHandle()),
    );
    // Roles and colours are the same in every language.
    expect.soft(await listAxeViolations(page), screenName).toEqual([]);
    for (const language of languages) {
      await switchLanguage(language);
      const name = `${screenName}-${displayName}-${language}`;
      await auditPage(page, name, requiredElements);
    }
    await switchLanguage('en');
  };
};

/**
 * Calls `defineTests(test, displayName)` for each display. That `test` has the
 * fixture `auditScreen(screenName, {inView})`, which runs axe-core, checks the
 * layout in each language and, if AUDIT_SCREENSHOTS is set, saves screenshots.
 * `inView` lists locators that must be wholly visible without scrolling.
 */
export const defineAuditTests = defineTests => {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    const { viewport, languages, isTextLarge = false } = display;
    const test = base.extend({
      viewport,
      context: async ({ context }, provide) => {
        await installRobotoFont(context);
        await provide(context);
      },
      auditScreen: async ({ page, newApp: app, panel }, provide, testInfo) => {
        testInfo.setTimeout(testInfo.timeout * languages.length);
        await panel.setOption('200% text', isTextLarge);
        await provide(
          createScreenAuditor({ page, app, panel, displayName, languages }),
        );
      },
    });
    test.describe(`${displayName} display`, () =>
      defineTests(test, displayName));
  }
};
