/** Calls `load` once and shares its promise. After a rejection, the next call loads again. */
export function cacheUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let cachedPromise: Promise<Value> | undefined;
  return () => {
    cachedPromise ??= load().catch((error: unknown) => {
      cachedPromise = undefined;
      throw error;
    });
    return cachedPromise;
  };
}
