import { getWrongCode } from '../support/testClient.js';
import { expectInViewport } from './support/bounds.js';
import { expect, test as base } from './support/fixtures.js';
import { installRobotoFont } from './support/robotoFont.js';
import { advanceToStep, openSetup } from './support/setup.js';
import { readCode, requestCode, submitCode } from './support/signIn.js';

const test = base.extend({
  viewport: { width: 320, height: 568 },
  context: async ({ context }, provide) => {
    await installRobotoFont(context);
    await provide(context);
  },
});

const expectInView = (...locators) => expectInViewport(locators, 0.99);

test.describe('at 360 x 640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('Next shows the sleep hours and their warning before it leaves the step', async ({
    newApp: app,
    panel,
  }) => {
    await openSetup(app, panel);
    await app.getField('Check-in cycle').selectOption('12 hours');
    await app.pressButton('Next');
    await app.getField('Grace time').selectOption('1 hour');
    await app.pressButton('Next');
    const sleepEndField = app.getField('Up by, even at weekends');
    await expectInView(
      sleepEndField,
      app.getField('In bed by, on an early night'),
    );

    await sleepEndField.selectOption('11');
    await app.pressButton('Next');
    await expectInView(app.getText('will not last until you are up'));
    await app.pressButton('Next');
    await app.expectText('Step 3 of 3');
  });
});

test.describe('at 200% text', () => {
  test.beforeEach(({ panel }) => panel.setOption('200% text', true));

  test('Next shows the cycle before it leaves the step', async ({
    newApp: app,
    panel,
  }) => {
    await openSetup(app, panel);
    await app.pressButton('Next');
    await expectInView(app.getField('Check-in cycle'));
    await app.pressButton('Next');
    await app.expectText('Step 2 of 3');
  });

  test('Start scrolls to the missing-contact error, and Add a contact to the missing-name error', async ({
    newApp: app,
    panel,
  }) => {
    await openSetup(app, panel);
    await advanceToStep(app, 3);
    await app.pressButton('Start');
    await expectInView(
      app.getText('Add at least one contact'),
      app.getButton('Add a contact'),
    );
    await app.pressButton('Add a contact');
    await expectInView(
      app.getText('Enter the name'),
      app.getField('Your name (the sender)'),
    );
  });

  test("the server's error and its field scroll into view", async ({
    newApp: app,
    panel,
  }) => {
    await requestCode(app);
    const code = await readCode(panel);
    await submitCode(app, getWrongCode(code));
    await expectInView(app.getText('code is not right'), app.getField('Code'));
    await expect(app.getField('Code')).toBeFocused();
  });

  test('a field scrolls into view below an error that fills the viewport', async ({
    newApp: app,
    panel,
  }) => {
    await openSetup(app, panel);
    await advanceToStep(app, 3);
    await panel.setLanguage('de');
    await app.pressButton('Kontakt hinzufügen');
    await expectInView(
      app.getText('Geben Sie den Namen ein'),
      app.getField('Ihr Name (Absender)'),
    );
  });

  test('the error of a multiline field scrolls into view', async ({ app }) => {
    await app.pressButton('Contacts');
    await app.pressControl(app.getText('Tell my contacts'));
    await app.getField('Your note').fill('');
    await app.pressButton('Share');
    await expect(app.getField('Your note')).toBeFocused();
    await app.waitForDoubleTapInterval();
    await expectInView(app.getText('Write a note first.'));
  });

  test('a validation error and its field scroll into view on every submission', async ({
    app,
  }) => {
    const locators = [app.getText('too short'), app.getField('Mobile number')];
    await app.pressButton('Contacts');
    await app.pressButton('Add a contact');
    await app.submitContact('Susan', '555-0143');
    await expectInView(...locators);

    await app.getText('New contact').scrollIntoViewIfNeeded();
    await app.pressButton('Save');
    await expectInView(...locators);
  });
});
