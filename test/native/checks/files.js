import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const readText = file => readFileSync(file, 'utf8');

export const readJson = file => JSON.parse(readText(file));

export const listFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file))
    .sort();

/** Lists the first capture group of each match of `pattern`. Throws if none. */
export const listMatches = (text, pattern) => {
  const matches = [...text.matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return matches;
};
