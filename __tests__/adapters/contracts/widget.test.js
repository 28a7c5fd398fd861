import fixture from '../../../test/fixtures/widgetStates.json';
import { DEVICE_FACTORIES } from '../../../test/native/contractDevices.js';

const NOW = 1234;
const ACCOUNT_ID = 'account-1';
const SNAPSHOT = { accountId: ACCOUNT_ID, cycle: fixture.cycles.active };

describe.each(DEVICE_FACTORIES)('%s', (_, createDevice) => {
  let widget;
  let widgetStore;

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    const device = createDevice();
    widget = device.adapters.widget;
    widgetStore = device.widgetStore;
    await widget.writeSnapshot(SNAPSHOT);
    await widget.saveToken('widget-token');
  });

  test('stores the widget token, and the snapshot with its time of writing', async () => {
    expect(await widget.hasToken()).toBe(true);
    expect(widgetStore.readToken()).toBe('widget-token');
    expect(widgetStore.readSnapshot()).toEqual({ ...SNAPSHOT, writtenAt: NOW });
  });

  test('returns only a cycle that the widget received', async () => {
    expect(await widget.readResponse()).toBeNull();
    widgetStore.saveCycle(ACCOUNT_ID, fixture.cycles.paused);
    expect(await widget.readResponse()).toMatchObject({
      accountId: ACCOUNT_ID,
      cycle: fixture.cycles.paused,
    });
  });

  test("lists and removes the widget's operations", async () => {
    widgetStore.addOperation();
    const [operation] = await widget.listOperations();
    expect(operation).toEqual({
      id: expect.any(String),
      at: NOW,
      accountId: ACCOUNT_ID,
    });
    await widget.removeOperation(operation.id);
    expect(await widget.listOperations()).toEqual([]);
  });

  test('clear removes all files', async () => {
    widgetStore.addOperation();
    await widget.clear();
    expect(await widget.hasToken()).toBe(false);
    expect(await widget.listOperations()).toEqual([]);
    expect(widgetStore.readSnapshot()).toBeNull();
  });
});
