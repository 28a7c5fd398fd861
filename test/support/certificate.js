import { isIP } from 'node:net';

import selfsigned from 'selfsigned';

const DNS_NAME_TYPE = 2;
const IP_ADDRESS_NAME_TYPE = 7;

/** Returns {key, cert} in PEM format: a self-signed certificate for `host`. */
export const generateCertificate = async host => {
  const altName = isIP(host)
    ? { type: IP_ADDRESS_NAME_TYPE, ip: host }
    : { type: DNS_NAME_TYPE, value: host };
  const { private: key, cert } = await selfsigned.generate(
    [{ name: 'commonName', value: host }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [altName] }],
    },
  );
  return { key, cert };
};
