import { readFileSync } from 'node:fs';

const FONTS = ['400', '700'].map(weight => ({
  weight,
  base64: readFileSync(
    new URL(
      import.meta.resolve(
        `@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`,
      ),
    ),
    'base64',
  ),
}));

// Runs in the page.
const addFontFaces = fonts => {
  for (const { weight, base64 } of fonts) {
    const bytes = Uint8Array.from(atob(base64), character =>
      character.charCodeAt(0),
    );
    document.fonts.add(new FontFace('Roboto', bytes, { weight }));
  }
};

/** Gives every page of `context` Android's font, so that text wraps the same on a machine without it. */
export const installRobotoFont = context =>
  context.addInitScript(addFontFaces, FONTS);
