export function combineStopFunctions(stopFunctions: (() => void)[]): () => void {
  return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
}
