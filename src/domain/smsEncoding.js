// The alphabets and segment sizes of 3GPP TS 23.038 and 23.040.
const GSM_7_TEXT =
  /^[\n\r\x20-\x5f\x61-\x7e¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùüΓΔΘΛΞΠΣΦΨΩ€]*$/;
const GSM_7_EXTENSION_CHARACTERS = /[[\\\]^{|}~€]/g;

// Sizes are in septets for GSM-7, and in UTF-16 code units for UCS-2.
const GSM_7 = {
  singleSegmentSize: 160,
  concatenatedSegmentSize: 153,
  getSize: text =>
    text.length + (text.match(GSM_7_EXTENSION_CHARACTERS)?.length ?? 0),
};
const UCS_2 = {
  singleSegmentSize: 70,
  concatenatedSegmentSize: 67,
  getSize: text => text.length,
};

export const isGsm7Text = text => GSM_7_TEXT.test(text);

/** Counts the segments that a carrier bills for `text`. */
export const countSmsSegments = text => {
  const encoding = isGsm7Text(text) ? GSM_7 : UCS_2;
  if (encoding.getSize(text) <= encoding.singleSegmentSize) {
    return 1;
  }
  let segmentCount = 0;
  let remainingSize = 0;
  for (const size of [...text].map(encoding.getSize)) {
    // A character is never split between two segments.
    if (size > remainingSize) {
      segmentCount += 1;
      remainingSize = encoding.concatenatedSegmentSize;
    }
    remainingSize -= size;
  }
  return segmentCount;
};
