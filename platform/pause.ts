/** Resolves once waiting touches, timers and messages have been handled. */
export function pause(): Promise<void> {
  // React Native runs setImmediate as a microtask, which would let nothing through.
  return new Promise((resolve) => setTimeout(resolve, 0));
}
