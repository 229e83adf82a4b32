const SLICE_TYPES = [1, 5];

/**
 * Whether an H.264 packet holds a picture that no other picture is built from.
 * Most encoders make about half of them so, and a survey can do without them.
 * `lengthBytes` is the size of the length before each unit.
 */
export function isDisposable(packet: Uint8Array, lengthBytes: number): boolean {
  for (let at = 0; at + lengthBytes < packet.length;) {
    const length = packet
      .subarray(at, at + lengthBytes)
      .reduce((sum, byte) => sum * 256 + byte, 0);
    const header = packet[at + lengthBytes]!;
    if (SLICE_TYPES.includes(header & 0x1f)) return (header & 0x60) === 0;
    at += lengthBytes + length;
  }
  return false;
}

/** null unless the stream is H.264 with a length before each unit. */
export function lengthBytesOf({
  codec,
  description,
}: VideoDecoderConfig): number | null {
  if (!codec.startsWith("avc") || !ArrayBuffer.isView(description)) return null;
  const record = new DataView(description.buffer, description.byteOffset);
  return (record.getUint8(4) & 3) + 1;
}
