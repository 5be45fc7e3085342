import { parseRichText } from '@/utils/rich-text';

test('bold markers become spans', () => {
  expect(parseRichText('Try **soup** today')[0]?.spans).toEqual([
    { text: 'Try ', isBold: false },
    { text: 'soup', isBold: true },
    { text: ' today', isBold: false },
  ]);
});

test('a recipe has paragraphs, bullets and steps', () => {
  expect(
    parseRichText('**Soup**\n\n- 1 onion\n1. Chop it.\n1.5 litres is plenty.').map(
      ({ marker }) => marker,
    ),
  ).toEqual([null, '•', '1.', null]);
});
