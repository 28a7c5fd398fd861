import { installNativeModules } from '../../test/native/nativeModules.js';

test("reads iOS's undefined response as no cycle", async () => {
  installNativeModules('ios').StillwellWidget.readResponse = async () => {};
  const widget = require('../../src/adapters/widget.js').createWidget();
  expect(await widget.readResponse()).toBeNull();
});
