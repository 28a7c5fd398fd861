import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { doubleTap } from '../../../src/theme.js';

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
  // Waits like a person would, so that no two presses count as a double tap.
  let doubleTapInterval;
  const pressControl = async (locator, options) => {
    await doubleTapInterval;
    await locator.click(options);
    doubleTapInterval = sleep(doubleTap.intervalMs);
  };
  const pressButton = name => pressControl(getButton(name));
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
    expectTitle,
    submitContact,
    waitForDoubleTapInterval: () => doubleTapInterval,
    getDeviceState: () => getDeviceState(page),
    pressDialogButton: name =>
      pressControl(dialog.getByRole('button', { name, exact: true })),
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
    /** Reads `path` from the server as the signed-in user. */
    fetchResource: async path => {
      const { token } = await getDeviceState(page);
      return (
        await page.request.get(path, {
          headers: { authorization: `Bearer ${token}` },
        })
      ).json();
    },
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

  return {
    getSection,
    getItem,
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
    pressForNumber: (name, phoneE164) =>
      pressButton(name, getItem('Gateway and operator', phoneE164)),
    getSms: (phoneE164, hasText) =>
      getItem('SMS inbox', phoneE164).filter({ hasText }),
    advanceClock: async (...labels) => {
      for (const label of labels) {
        await pressButton(label);
      }
    },
  };
};
