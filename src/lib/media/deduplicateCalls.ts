/** Makes concurrent calls with the same first argument share one run of `operation`. */
export function deduplicateCalls<Rest extends unknown[], Result>(
  operation: (key: string, ...rest: Rest) => Promise<Result>,
): (key: string, ...rest: Rest) => Promise<Result> {
  const pendingCalls = new Map<string, Promise<Result>>();
  return (key, ...rest) => {
    const call =
      pendingCalls.get(key) ?? operation(key, ...rest).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}
