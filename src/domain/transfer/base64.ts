/** A multiple of 3, so that only the last chunk is padded, and small enough to pass as arguments. */
const CHUNK_BYTE_COUNT = 4095;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const binary: string = Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    );
    chunks.push(btoa(binary));
  }
  return chunks.join('');
}

/** Throws unless `text` is canonical, padded base64. */
export function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  if (btoa(binary) !== text)
    throw new SyntaxError('decodeBase64: `text` is not canonical base64');
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++)
    bytes[index] = binary.charCodeAt(index);
  return bytes;
}
