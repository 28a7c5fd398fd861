export const openSetup = async (app, panel) => {
  await panel.pressButton('New user');
  await app.giveConsent();
};

/** Opens step 3 and enters the sender name. An omitted label keeps that picker's default. */
export const advanceToLastStep = async (
  app,
  { cycleLabel, graceLabel } = {},
) => {
  for (const [fieldLabel, optionLabel] of [
    ['Check-in cycle', cycleLabel],
    ['Grace time', graceLabel],
  ]) {
    if (optionLabel) {
      await app.getField(fieldLabel).selectOption(optionLabel);
    }
    await app.pressButton('Next');
  }
  await app.getField('Your name (the sender)').fill('Mina');
};
