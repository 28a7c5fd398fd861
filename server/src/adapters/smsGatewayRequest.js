import { formatNationalDigits, isGsm7Text } from '@stillwell/domain';

const PLACEHOLDER =
  /\{(?:(to|toDigits|text|textHex|receiptUrl)|toNational:([A-Z]{2}))\}/g;

// One pass, so a placeholder inside a user's text stays text.
const fillTemplate = (template, values, escapeValue = String) =>
  template.replace(PLACEHOLDER, (_, name, country) =>
    escapeValue(
      country ? formatNationalDigits(values.to, country) : values[name],
    ),
  );

const BODY_FORMATS = {
  json: {
    contentType: 'application/json',
    encodeBody: (template, values) =>
      JSON.stringify(template, (_, value) =>
        typeof value === 'string' ? fillTemplate(value, values) : value,
      ),
  },
  form: {
    contentType: 'application/x-www-form-urlencoded',
    encodeBody: (template, values) =>
      new URLSearchParams(
        Object.entries(template).map(([name, value]) => [
          name,
          fillTemplate(String(value), values),
        ]),
      ).toString(),
  },
};

const appendQuery = (url, query) =>
  query ? `${url}${url.includes('?') ? '&' : '?'}${query}` : url;

const getParameterName = parameter => parameter.split('=')[0];

/**
 * Returns the templates for a text outside GSM-7. Each parameter of
 * `unicodeQuery` replaces the body field or URL parameter of its name, or is
 * added to the URL. One with an empty value removes it from the URL.
 */
const applyUnicodeQuery = ({ url, body, unicodeQuery = '' }) => {
  const overrides = new URLSearchParams(unicodeQuery);
  const isBodyField = name => Object.hasOwn(body ?? {}, name);
  // URLSearchParams would percent-encode the placeholders' braces.
  const [path, query = ''] = url.split(/\?(.*)/);
  const parameters = [
    ...query
      .split('&')
      .filter(parameter => !overrides.has(getParameterName(parameter))),
    ...unicodeQuery.split('&').filter(parameter => {
      const name = getParameterName(parameter);
      return overrides.get(name) !== '' && !isBodyField(name);
    }),
  ];
  const bodyOverrides = [...overrides].filter(([name]) => isBodyField(name));
  return {
    url: appendQuery(path, parameters.filter(Boolean).join('&')),
    body: body && { ...body, ...Object.fromEntries(bodyOverrides) },
  };
};

/** Returns the {url, method, headers, body} that send one SMS through `gateway`. */
export const buildGatewayRequest = (gateway, { to, text, receiptUrl }) => {
  const values = {
    to,
    toDigits: to.slice(1),
    text,
    textHex: Buffer.from(text, 'utf16le').swap16().toString('hex'),
    receiptUrl: appendQuery(receiptUrl, gateway.receiptQuery),
  };
  const templates = isGsm7Text(text) ? gateway : applyUnicodeQuery(gateway);
  const url = fillTemplate(templates.url, values, encodeURIComponent);
  if (!templates.body) {
    return { url, method: 'GET', headers: gateway.headers };
  }
  const { contentType, encodeBody } = BODY_FORMATS[gateway.bodyFormat];
  return {
    url,
    method: 'POST',
    headers: { 'content-type': contentType, ...gateway.headers },
    body: encodeBody(templates.body, values),
  };
};
