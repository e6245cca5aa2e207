/** Caches one result per argument object. Correct because planner data is never mutated. */
export function memoizeByReference<
  Argument extends object,
  Result extends object | string | number,
>(compute: (argument: Argument) => Result): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}
