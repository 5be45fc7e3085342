export type TextSpan = { text: string; isBold: boolean };

/** `marker` is a list item's bullet or number, and null for a paragraph. */
export type TextBlock = { marker: string | null; spans: TextSpan[] };

const LIST_ITEM_PATTERN = /^(?:[-*•]|(\d+\.))\s+(.*)$/;

function parseSpans(text: string): TextSpan[] {
  return text
    .split('**')
    .map((part, index) => ({ text: part, isBold: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

/** Reads the markup that the assistant may use: `**bold**`, `- ` bullets and `1. ` steps. */
export function parseRichText(text: string): TextBlock[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return lines.map((line) => {
    const [, number = '•', itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
    return itemText === undefined
      ? { marker: null, spans: parseSpans(line) }
      : { marker: number, spans: parseSpans(itemText) };
  });
}
