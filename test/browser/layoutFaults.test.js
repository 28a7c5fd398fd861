import { expect, test } from '@playwright/test';

import { listLayoutFaults } from './support/layoutFaults.js';

const STYLE_SHEET = `
  body { margin: 0; font: 20px/30px sans-serif }
  #phone { height: 100vh; overflow: hidden }
  button { display: block; width: 200px; height: 60px }`;

const CASES = [
  ['<p dir="auto">Text</p><button>Save</button>', []],
  [
    '<div style="height: 100px; overflow: auto"><div style="height: 80px"></div><button>Save</button></div>',
    [],
  ],
  [
    '<div dir="auto" style="height: 30px; overflow: hidden">A<br>B</div>',
    ['"AB" is clipped vertically'],
  ],
  [
    '<button><div dir="auto" style="line-height: 40px">A<br>B</div></button>',
    ['"AB" is clipped vertically'],
  ],
  [
    '<div style="height: 40px; overflow: hidden"><button>Save</button></div>',
    ['"Save" is clipped vertically'],
  ],
  [
    '<button>Save</button><div style="position: fixed; inset: 40px 0 0"></div>',
    ['"Save" is partly cut off or covered'],
  ],
  [
    '<div style="height: 50px; overflow: auto"><button>Save</button></div>',
    ['"Save" is partly cut off or covered'],
  ],
  ['<button style="height: 40px">Save</button>', ['"Save" is too small']],
  [
    '<p dir="auto" style="width: 8ch; font-family: monospace; overflow-wrap: break-word">a monitoring moni&shy;toring</p>',
    ['"monitoring" wraps mid-word'],
  ],
];

test('listLayoutFaults reports each kind of fault, and none for a valid layout', async ({
  page,
}) => {
  for (const [html, expectedFaults] of CASES) {
    await page.setContent(
      `<style>${STYLE_SHEET}</style><main id="phone">${html}</main>`,
    );
    const faults = await page.evaluate(listLayoutFaults, {
      minTargetSize: 48,
      requiredElements: [],
    });
    expect.soft(faults, html).toEqual(expectedFaults);
  }
});
