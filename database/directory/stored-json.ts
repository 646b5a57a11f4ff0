/** SQLite has no page checksums, so damage inside a value shows only when it is parsed. */
export class CorruptValueError extends Error {
  override readonly name = 'CorruptValueError';
}

export function parseStoredJson<Value>(json: string): Value {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new CorruptValueError('a stored value is not valid JSON', { cause });
  }
}
