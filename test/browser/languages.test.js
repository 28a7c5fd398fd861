import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import englishCatalog from '../../src/i18n/catalogs/en.json' with { type: 'json' };
import { LANGUAGES } from '../../src/i18n/languages.js';
import { DAUGHTER_PHONE, expect, test } from './support/fixtures.js';
import { pressNextUntilVisible } from './support/setup.js';
import { readCode, SIGN_UP_PHONE } from './support/signIn.js';

const listWords = text => text.match(/[\p{Script=Latin}\u00ad]+/gu) ?? [];

const GERMAN_WORDS = new Set(
  Object.values(LANGUAGES.de.getCatalog()).flatMap(listWords),
);
const ENGLISH_ONLY_WORDS = new Set([
  'AM',
  'PM',
  ...Object.values(englishCatalog)
    .flatMap(({ defaultMessage }) => listWords(defaultMessage))
    .filter(word => !GERMAN_WORDS.has(word)),
]);

const TEST_CASES = [
  {
    title: 'Korean',
    locale: 'ko-KR',
    catalog: LANGUAGES.ko.getCatalog(),
    senderName: '김미나',
    contactName: '딸',
    isEnglishWord: () => true,
    alertTimePattern: /내일 오\u2060전\u2060\s3:0\d/,
    expectedAlert: /^\[김미나\] .+ \d+월 \d+일 오후 2:0\d UTC\+9\)$/,
    expectedRecovery: /^\[김미나\] .+ \d+월 \d+일 오전 3:\d\d UTC\+9/,
  },
  {
    title: 'German, with 24-hour times',
    locale: 'de-DE',
    catalog: LANGUAGES.de.getCatalog(),
    senderName: 'Jürgen',
    contactName: 'Tochter',
    isEnglishWord: word => ENGLISH_ONLY_WORDS.has(word),
    alertTimePattern: /morgen um 03:0\d\sUhr/,
    expectedAlert: /^\[Jürgen\] .+ \d+\. \S+, 14:0\d Uhr UTC\+9\)$/,
    expectedRecovery: /^\[Jürgen\] .+ \d+\. \S+, 03:\d\d Uhr UTC\+9/,
  },
];

// Runs in the page.
const listTexts = roots =>
  roots
    .flatMap(root => [root, ...root.querySelectorAll('*')])
    .flatMap(element => [
      ...[...element.childNodes]
        .filter(node => node.nodeType === Node.TEXT_NODE)
        .map(node => node.data),
      ...['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt'].map(
        name => element.getAttribute(name),
      ),
    ])
    .filter(Boolean);

const UNTRANSLATED_TEXTS = [
  DEV_ENVIRONMENT.SUPPORT_CONTACT,
  // The dev server's OPERATOR_NAME.
  'Example Care Association',
  ...Object.values(LANGUAGES).map(({ nativeName }) => nativeName),
  'Stillwell',
  'UTC+9',
  // Also its German name.
  'Isle of Man',
];

const removeUntranslatedTexts = text =>
  UNTRANSLATED_TEXTS.reduce(
    (remainder, untranslated) => remainder.replaceAll(untranslated, ''),
    text,
  );

const listEnglishTexts = async (app, panel, isEnglishWord) => {
  const texts = await app.root
    .or(app.dialog)
    .or(panel.getItem('Notifications'))
    .or(panel.getSection('Widget').locator('.widget'))
    .or(panel.getSection('SMS inbox').locator('p'))
    .evaluateAll(listTexts);
  return texts.filter(text =>
    listWords(removeUntranslatedTexts(text)).some(isEnglishWord),
  );
};

for (const { title, locale, catalog, ...testCase } of TEST_CASES) {
  test.describe(title, () => {
    test.use({ locale });

    test('no English from Welcome to an alert and "all is well"', async ({
      newApp: app,
      panel,
    }) => {
      const expectNoEnglish = async () =>
        expect
          .soft(await listEnglishTexts(app, panel, testCase.isEnglishWord))
          .toEqual([]);
      const checkAndPressButton = async messageId => {
        await expect(app.getButton(catalog[messageId])).toBeVisible();
        await expect(app.getField(catalog['common.loading'])).toHaveCount(0);
        await expectNoEnglish();
        await app.pressButton(catalog[messageId]);
      };
      const fillField = (messageId, value) =>
        app.getField(catalog[messageId]).fill(value);
      const expectState = messageId =>
        expect(
          app.getField(
            catalog['statusPill.spokenLabel'].replace(
              '{state}',
              catalog[messageId],
            ),
          ),
        ).toBeVisible();

      await fillField('welcome.number', SIGN_UP_PHONE);
      await checkAndPressButton('form.requestCode');
      await fillField('code.label', await readCode(panel));
      await checkAndPressButton('code.signIn');
      await app.pressControl(app.root.getByRole('checkbox').first());
      await app.pressControl(app.root.getByRole('checkbox').last());
      await checkAndPressButton('consent.agree');

      await app.getField(catalog['schedule.cycleHours']).selectOption('12');
      await checkAndPressButton('setup.next');
      await app.getField(catalog['schedule.graceHours']).selectOption('1');
      await expectNoEnglish();
      await pressNextUntilVisible(
        app,
        app.getField(catalog['messageFields.senderName']),
        catalog['setup.next'],
      );
      await fillField('messageFields.senderName', testCase.senderName);
      await checkAndPressButton('common.addContact');
      await fillField('contactForm.name', testCase.contactName);
      await fillField('contactForm.number', DAUGHTER_PHONE);
      await checkAndPressButton('form.save');
      await checkAndPressButton('setup.start');
      await expectState('state.active');
      await app.expectText(testCase.alertTimePattern);

      const reminderTitles = panel.getItem('Notifications').locator('strong');
      const displayedTitles = [];
      while ((await app.fetchResource('/cycle')).state !== 'Alerted') {
        await expectNoEnglish();
        displayedTitles.push(...(await reminderTitles.allTextContents()));
        await panel.advanceClock('Next event');
      }
      expect(displayedTitles).toEqual(
        expect.arrayContaining(
          ['evening', 'lead', 'deadline', 'final'].map(
            kind => catalog[`reminder.${kind}.title`],
          ),
        ),
      );
      await expectState('state.alerted');
      await app.expectText(catalog['alertSummary.title']);
      await checkAndPressButton('action.checkIn');
      await expectState('state.active');
      await expect(panel.getSms(DAUGHTER_PHONE).locator('p')).toHaveText([
        testCase.expectedRecovery,
        testCase.expectedAlert,
        new RegExp(`${testCase.senderName}.+Stillwell`),
      ]);

      for (const messageId of [
        'title.history',
        'title.contacts',
        'title.message',
        'title.protection',
        'settings.title',
      ]) {
        await checkAndPressButton(messageId);
        await checkAndPressButton('common.back');
      }
    });
  });
}
