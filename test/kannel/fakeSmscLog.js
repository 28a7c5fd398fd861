const SEGMENT_LINE =
  /Got message \d+: <\S+ (?<to>\S+) (?:udh (?<header>\S+) )?(?<format>text|ucs-2|data) (?<payload>.*)>$/gm;

const decodeBytes = text =>
  Buffer.from(
    text
      .replaceAll('+', ' ')
      .replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

// The log omits a segment's coding. Every text has a space, which in UCS-2 has a zero byte.
const decodeText = bytes =>
  new TextDecoder(bytes.includes(0) ? 'utf-16be' : 'utf-8').decode(bytes);

/** Joins the segments in fakesmsc's `log` as a phone does, into {to, text, segmentCount}. */
export const listReceivedMessages = log => {
  const messages = new Map();
  for (const { groups, index } of log.matchAll(SEGMENT_LINE)) {
    const { to, header, format, payload } = groups;
    const [reference, segmentCount, segmentNumber] = header
      ? decodeBytes(header).subarray(-3)
      : [`single-${index}`, 1, 1];
    const key = `${to} ${reference}`;
    const message = messages.get(key) ?? {
      to,
      segments: Array(segmentCount).fill(null),
    };
    message.segments[segmentNumber - 1] =
      format === 'text' ? Buffer.from(payload) : decodeBytes(payload);
    messages.set(key, message);
  }
  return [...messages.values()]
    .filter(({ segments }) => !segments.includes(null))
    .map(({ to, segments }) => ({
      to,
      text: decodeText(Buffer.concat(segments)),
      segmentCount: segments.length,
    }));
};
