/** SQLite has no page checksums, so damage inside a value shows only when it is parsed. */
export class CorruptValueError extends Error {
  override readonly name = 'CorruptValueError';
}

export function parseStoredJson<Value extends object>(json: string): Value {
  try {
    const value: unknown = JSON.parse(json);
    if (typeof value !== 'object' || value === null) throw new TypeError('expected an object');
    return value as Value;
  } catch (cause) {
    throw new CorruptValueError('a stored value is not a JSON object or array', { cause });
  }
}
