import { isIP } from 'node:net';

// mysql2 ignores MySQL's ssl-mode, so each mode maps to its `ssl` option.
const SSL_OPTIONS_BY_MODE = {
  DISABLED: false,
  REQUIRED: { rejectUnauthorized: false },
  VERIFY_CA: { rejectUnauthorized: true },
  VERIFY_IDENTITY: { rejectUnauthorized: true, verifyIdentity: true },
};

const parseSslOption = ([name, value]) => {
  if (name === 'ssl' && value.startsWith('{')) {
    return JSON.parse(value);
  }
  const mode = value.toUpperCase();
  if (name !== 'ssl-mode' || !(mode in SSL_OPTIONS_BY_MODE)) {
    const modes = Object.keys(SSL_OPTIONS_BY_MODE).join('|');
    throw new Error(`unsupported ${name} parameter; use ssl-mode=${modes}`);
  }
  return SSL_OPTIONS_BY_MODE[mode];
};

const hasIpHost = ({ hostname }) => isIP(hostname) || hostname.startsWith('[');

/** Returns the URL `text` for mysql2, or throws for a TLS parameter that it would not apply. */
export const parseDatabaseUrl = text => {
  const url = new URL(text);
  const [sslOption, ...otherSslOptions] = [...url.searchParams]
    .filter(([name]) => /ssl|tls/i.test(name))
    .map(parseSslOption);
  if (otherSslOptions.length > 0) {
    throw new Error('expected at most one ssl-mode or ssl parameter');
  }
  // For an IP host, mysql2 checks the certificate against "localhost".
  if (sslOption?.verifyIdentity && hasIpHost(url)) {
    throw new Error(
      'TLS identity verification needs a host name, not an IP address; use the name in the certificate, or ssl-mode=VERIFY_CA',
    );
  }
  url.searchParams.delete('ssl-mode');
  if (sslOption) {
    url.searchParams.set('ssl', JSON.stringify(sslOption));
  }
  return url.href;
};
