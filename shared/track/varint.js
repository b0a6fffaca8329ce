// Zigzag base-128 varints, as in Protocol Buffers. Arithmetic replaces bit
// operators because epoch milliseconds exceed 32 bits.
const BASE = 128;
const MAX_VARINT_BYTES = 7;

export const encodeVarints = integers => {
  const bytes = [];
  for (const integer of integers) {
    let remainder = integer < 0 ? -2 * integer - 1 : 2 * integer;
    while (remainder >= BASE) {
      bytes.push(BASE + (remainder % BASE));
      remainder = Math.floor(remainder / BASE);
    }
    bytes.push(remainder);
  }
  return new Uint8Array(bytes);
};

export const createVarintReader = bytes => {
  let offset = 0;
  return {
    isAtEnd: () => offset === bytes.length,
    readInteger: () => {
      const endOffset = Math.min(bytes.length, offset + MAX_VARINT_BYTES);
      let value = 0;
      for (let weight = 1; offset < endOffset; weight *= BASE) {
        const byte = bytes[offset++];
        value += (byte % BASE) * weight;
        if (byte < BASE) {
          return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
        }
      }
      throw new RangeError(`unterminated varint at offset ${offset}`);
    },
  };
};
