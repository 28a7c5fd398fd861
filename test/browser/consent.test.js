import { expect, test } from './support/fixtures.js';

const routeConsent = (page, changes) =>
  page.route('/consent', async route => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, ...changes } });
  });

test('consent needs both checkboxes, and Decline signs out', async ({
  newApp: app,
  panel,
}) => {
  await panel.pressButton('New user');
  await app.pressControl(app.root.getByRole('checkbox').first());
  await app.pressButton('Agree');
  await expect(app.root.getByRole('alert')).toHaveText(
    'Tick this box to continue.',
  );
  await app.expectNoText('Monitoring has stopped');
  await app.pressButton('Decline');
  await app.expectText('not a medical device');
});

test('after a withdrawal, Consent states that monitoring has stopped', async ({
  app,
  page,
}) => {
  await app.pressButton('Settings');
  await app.pressButton('Withdraw consent');
  await app.pressDialogButton('Withdraw and stop');
  await app.expectTitle('Your consent');
  await app.expectText('Monitoring has stopped');
  await page.reload();
  await app.expectText('Monitoring has stopped');
});

for (const screenName of ['Welcome', 'Consent']) {
  test(`${screenName} links to the privacy policy`, async ({
    newApp: app,
    panel,
  }) => {
    if (screenName === 'Consent') {
      await panel.pressButton('New user');
      await app.expectTitle('Your consent');
    }
    await app.pressControl(
      app.root.getByRole('link', { name: 'Privacy policy' }),
    );
    await expect(panel.getSection('Phone activity')).toContainText(
      '/privacy?lang=en',
    );
  });
}

test("the server's data categories are shown only for an unknown version", async ({
  newApp: app,
  page,
  panel,
}) => {
  const dataCategories = [{ title: 'Server category', purpose: 'Purpose' }];
  await routeConsent(page, { dataCategories });
  await panel.pressButton('New user');
  await app.expectText('Your check-in times');
  await app.expectNoText('Server category');

  await routeConsent(page, { dataCategories, version: '2099-01-01' });
  await page.reload();
  await app.expectText('Server category');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('on a small phone, Agree is in view and scrolls to the first unchecked checkbox', async ({
  newApp: app,
  panel,
  page,
}) => {
  await panel.pressButton('New user');
  await page.setViewportSize({ width: 360, height: 640 });
  for (const index of [0, 1]) {
    const checkbox = app.root.getByRole('checkbox').nth(index);
    await app.root
      .getByRole('heading', { name: 'Your consent' })
      .scrollIntoViewIfNeeded();
    await expect(app.getButton('Agree')).toBeInViewport();
    await expect(checkbox).not.toBeInViewport();
    await app.pressButton('Agree');
    await expect(checkbox).toBeInViewport({ ratio: 1 });
    await app.pressControl(checkbox);
  }
  await app.pressButton('Agree');
  await app.expectText('Step 1 of 3');
});
