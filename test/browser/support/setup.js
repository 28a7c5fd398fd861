export const openSetup = async (app, panel) => {
  await panel.pressButton('New user');
  await app.giveConsent();
};

/** Presses Next, which first scrolls through a long step, until `locator` is visible. */
export const pressNextUntilVisible = async (
  app,
  locator,
  buttonLabel = 'Next',
) => {
  do {
    await app.pressButton(buttonLabel);
    await app.waitForDoubleTapInterval();
  } while (await locator.isHidden());
};

export const advanceToStep = (app, stepNumber) =>
  pressNextUntilVisible(app, app.getText(`Step ${stepNumber} of 3`));

/** Opens step 3 and enters the sender name. An omitted label keeps that picker's default. */
export const advanceToLastStep = async (
  app,
  { cycleLabel, graceLabel } = {},
) => {
  for (const [fieldLabel, optionLabel, nextStepNumber] of [
    ['Check-in cycle', cycleLabel, 2],
    ['Grace time', graceLabel, 3],
  ]) {
    if (optionLabel) {
      await app.getField(fieldLabel).selectOption(optionLabel);
    }
    await advanceToStep(app, nextStepNumber);
  }
  await app.getField('Your name (the sender)').fill('Mina');
};
