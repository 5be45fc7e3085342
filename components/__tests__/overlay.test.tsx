import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { Overlay } from '@/components/overlay';

function renderNestedOverlays() {
  const closedLabels: string[] = [];
  render(
    <Overlay label="sheet" onRequestClose={() => closedLabels.push('sheet')}>
      <Text>in the sheet</Text>
      <Overlay label="dialog" onRequestClose={() => closedLabels.push('dialog')}>
        <Text>in the dialog</Text>
      </Overlay>
    </Overlay>,
  );
  return closedLabels;
}

test('nested overlays share one native modal', () => {
  renderNestedOverlays();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('screen readers reach only the top overlay', () => {
  renderNestedOverlays();

  expect(screen.getByText(/in the/)).toHaveTextContent('in the dialog');
});

test("Android's back button closes only the top overlay", () => {
  const closedLabels = renderNestedOverlays();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(closedLabels).toEqual(['dialog']);
});
