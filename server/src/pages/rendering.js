import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import accepts from '@fastify/accepts';
import helmet from '@fastify/helmet';
import view from '@fastify/view';
import { resolveLanguage } from '@stillwell/i18n';
import handlebars from 'handlebars';

import { getUserFormatter } from '../lib/formatter.js';
import { buildLayoutView } from './layout.js';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('templates', import.meta.url));

const getHelmetOptions = stylesheet => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: `'sha256-${hash('sha256', stylesheet, 'base64')}'`,
      formAction: "'self'",
      baseUri: "'none'",
      frameAncestors: "'none'",
    },
  },
  // The operator's other subdomains may not have TLS.
  strictTransportSecurity: { includeSubDomains: false },
});

/**
 * Gives the routes of `app` security headers, `request.formatter` for the `lang`
 * parameter or Accept-Language, and `reply.sendPage({template, ...values})`.
 */
export const addPageRendering = async (app, config) => {
  const stylesheet = await readFile(`${TEMPLATE_DIRECTORY}/style.css`, 'utf8');
  await app.register(accepts);
  await app.register(helmet, getHelmetOptions(stylesheet));
  await app.register(view, {
    engine: { handlebars },
    root: TEMPLATE_DIRECTORY,
    layout: 'layout.hbs',
    defaultContext: {
      doctype: '<!doctype html>',
      styleElement: `<style>${stylesheet}</style>`,
    },
    // Caches the compiled templates, whatever NODE_ENV is.
    production: true,
  });
  app.decorateRequest('formatter', null);
  app.addHook('onRequest', async request => {
    const locale = resolveLanguage([
      String(request.query.lang),
      ...request.languages(),
    ]);
    request.formatter = getUserFormatter({ locale });
  });
  app.decorateReply('sendPage', function sendPage({ template, ...values }) {
    return this.viewAsync(template, {
      ...buildLayoutView(config, this.request.formatter),
      ...values,
    });
  });
};
