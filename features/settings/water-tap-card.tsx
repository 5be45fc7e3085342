import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import type { Units } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { formatMeasure } from '@/utils/units';

type Props = { waterTapMl: number; units: Units; onChange: (waterTapMl: number) => void };

const { minimum, maximum, multipleOf } = API_LIMITS.AccountUpdate.waterTapMl;

export function WaterTapCard({ waterTapMl, units, onChange }: Props): ReactElement {
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Row gap="md">
          <IconTile icon="water" accent="blue" />
          <View>
            <Text variant="strong">Water</Text>
            <Text variant="small" color="textMuted">
              per tap
            </Text>
          </View>
        </Row>
        <Stepper
          label="water per tap"
          value={waterTapMl}
          minimum={minimum}
          maximum={maximum}
          step={multipleOf}
          formatValue={(value) => formatMeasure(value, 'volume', units)}
          onChange={onChange}
        />
      </Row>
    </Card>
  );
}
