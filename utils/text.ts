const CHARACTERS_PER_LINE = 28;

/** How many lines, up to `maxLineCount`, a field needs for `text` on a narrow phone. */
export function estimateLineCount(text: string, maxLineCount: number): number {
  return Math.min(maxLineCount, Math.max(1, Math.ceil(text.length / CHARACTERS_PER_LINE)));
}

/** Cuts between code points, so that no emoji is left in halves. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
