import fixture from '../../test/fixtures/widgetStates.json';
import { installNativeModules } from '../../test/native/nativeModules.js';

const record = { accountId: 'account-1', cycle: fixture.cycles.active };

let nativeModule;
let widget;

beforeEach(() => {
  nativeModule = installNativeModules('android').StillwellWidget;
  widget = require('../../src/adapters/widget.js').createWidget();
});

test('writes the snapshot as JSON with the time of writing', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);
  await widget.writeSnapshot(record);
  expect(JSON.parse(nativeModule.writeSnapshot.mock.lastCall[0])).toEqual({
    ...record,
    writtenAt: 1234,
  });
});

test("parses the widget's cycle", async () => {
  nativeModule.readResponse.mockResolvedValue(JSON.stringify(record));
  expect(await widget.readCycle()).toEqual(record);
});

test.each([null, undefined])(
  'reads a response of %s as no cycle',
  async response => {
    nativeModule.readResponse.mockResolvedValue(response);
    expect(await widget.readCycle()).toBeNull();
  },
);

test.each([
  ['saveToken', ['token']],
  ['hasToken', []],
  ['listOperations', []],
  ['removeOperation', ['id']],
  ['clear', []],
])('forwards %s', async (method, parameters) => {
  nativeModule[method].mockResolvedValue('result');
  expect(await widget[method](...parameters)).toBe('result');
  expect(nativeModule[method]).toHaveBeenCalledWith(...parameters);
});
