import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';

type Props = {
  /** Completes the buttons' accessibility labels, as in "Increase water per tap". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
}: Props): ReactElement {
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        variant="tinted"
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <Text
        accessibilityLiveRegion="polite"
        variant="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        centered
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        variant="tinted"
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 76 } });
