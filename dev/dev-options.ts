/** A query parameter of the preview's address, such as `?apiUrl=…`. Always null on a phone. */
export function getDevOption(name: string): string | null {
  return new URLSearchParams(globalThis.location?.search).get(name);
}
