export const STRING = { type: 'string' };
export const PORT = { type: 'integer', minimum: 0, maximum: 65535 };
export const createCountSchema = defaultValue => ({
  type: 'integer',
  minimum: 1,
  default: defaultValue,
});

export const parseHttpUrl = text => {
  const { protocol, username } = new URL(text);
  if (!/^https?:$/.test(protocol) || username) {
    throw new Error('expected an http(s) URL without user:password@');
  }
  return text;
};

export const parseLowerCaseList = text =>
  text
    .toLowerCase()
    .trim()
    .split(/\s*,\s*/);
