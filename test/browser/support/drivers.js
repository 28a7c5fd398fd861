import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { doubleTap } from '../../../src/theme.js';
import { sendRequest } from './requests.js';

export const DEVICE_STORAGE_KEY = 'stillwell-preview-device';

const getDeviceState = page =>
  page.evaluate(
    key => JSON.parse(localStorage.getItem(key)),
    DEVICE_STORAGE_KEY,
  );

/** Acts as the user of the app in the phone frame. */
export const createAppDriver = page => {
  const dialog = page.getByRole('dialog');
  const root = page.locator('#phone');
  const getButton = name => root.getByRole('button', { name, exact: true });
  const getField = label =>
    root
      .or(dialog)
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  const getText = text =>
    root.or(dialog).getByText(text).filter({ visible: true });
  // Resolves doubleTap.intervalMs after the last press; the app ignores an earlier one.
  let doubleTapInterval;
  const pressControl = async (locator, options) => {
    await doubleTapInterval;
    await locator.click(options);
    doubleTapInterval = sleep(doubleTap.intervalMs);
  };
  const pressButton = name => pressControl(getButton(name));
  const pressDialogButton = name =>
    pressControl(dialog.getByRole('button', { name, exact: true }));
  const sendUserRequest = async (route, data) =>
    sendRequest(page, route, (await getDeviceState(page)).signInToken, data);
  const expectTitle = name =>
    expect(root.getByRole('heading', { name, exact: true })).toBeVisible();
  const submitContact = async (name, phoneInput) => {
    await getField('Name').fill(name);
    await getField('Mobile number').fill(phoneInput);
    await pressButton('Save');
  };

  return {
    root,
    dialog,
    getButton,
    getField,
    getText,
    pressControl,
    pressButton,
    pressDialogButton,
    expectTitle,
    submitContact,
    waitForDoubleTapInterval: () => doubleTapInterval,
    getDeviceState: () => getDeviceState(page),
    expectText: text => expect(getText(text).first()).toBeVisible(),
    expectNoText: text => expect(getText(text)).toHaveCount(0),
    expectState: label => expect(getField(`Status: ${label}`)).toBeVisible(),
    giveConsent: async () => {
      await pressControl(
        root.getByRole('checkbox', { name: 'store and process' }),
      );
      await pressControl(
        root.getByRole('checkbox', { name: 'send text messages' }),
      );
      await pressButton('Agree');
    },
    addContact: async (name, phoneInput) => {
      await pressButton('Add a contact');
      await submitContact(name, phoneInput);
      await expect(getButton('Save')).toBeHidden();
    },
    /** Opens Settings from Home, and pauses for `durationLabel`. */
    startPause: async durationLabel => {
      await pressButton('Settings');
      await pressButton('Pause monitoring');
      await getField('Pause for').selectOption(durationLabel);
      await pressDialogButton('Pause');
      await expect(dialog).toBeHidden();
    },
    /** Reads `path` from the server as the signed-in user. */
    fetchResource: async path => (await sendUserRequest(`GET ${path}`)).json(),
    /** Changes the account through the API, as another client would. */
    sendMutation: async (route, data) =>
      expect(await sendUserRequest(route, data)).toBeOK(),
  };
};

/** Operates the dev panel. */
export const createPanelDriver = page => {
  const root = page.locator('#panel');
  const getSection = name => root.getByRole('region', { name });
  const pressButton = async (name, scope = root) => {
    await scope.getByRole('button', { name, exact: true }).click();
    await expect(root.locator('button:disabled')).toHaveCount(0);
  };
  const getItem = (sectionName, hasText) =>
    getSection(sectionName).getByRole('listitem').filter({ hasText });
  const getSms = (phoneE164, hasText) =>
    getItem('SMS inbox', phoneE164).filter({ hasText });
  const advanceClock = async (...labels) => {
    for (const label of labels) {
      await pressButton(label);
    }
  };

  return {
    getSection,
    getItem,
    getSms,
    advanceClock,
    pressButton,
    setOption: (label, isChecked) =>
      root.getByLabel(label, { exact: true }).setChecked(isChecked),
    /** Sets the phone's locale to the first one of `language`. */
    setLanguage: async language => {
      const select = root.getByLabel('Language', { exact: true });
      const locales = await select.locator('option').allTextContents();
      await select.selectOption(
        locales.find(locale => locale.startsWith(language)),
      );
    },
    setTimeZone: timeZone =>
      getSection('Phone').getByLabel('Time zone').selectOption(timeZone),
    pressForNumber: (name, phoneE164) =>
      pressButton(name, getItem('Gateway and operator', phoneE164)),
    /** Locates the alert SMS to `phoneE164`, or to any number if it is undefined. */
    getAlerts: phoneE164 => getSms(phoneE164, 'Last check-in'),
    repeatClockStep: (label, stepCount) =>
      advanceClock(...Array(stepCount).fill(label)),
  };
};
