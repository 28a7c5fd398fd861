import { verifyCatalogs } from './catalogs.js';

try {
  verifyCatalogs(process.cwd());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
