/** Caches the results of `compute` by argument. A cache that reaches `maxSize` is emptied. */
export function memoize<Result>(
  compute: (argument: string) => Result,
  maxSize: number,
): (argument: string) => Result {
  const results = new Map<string, Result>();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      if (results.size >= maxSize) results.clear();
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}
