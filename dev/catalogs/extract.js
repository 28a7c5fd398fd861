import { writeEnglishCatalog } from './catalogs.js';

writeEnglishCatalog(process.cwd());
