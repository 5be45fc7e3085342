import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/segmented-control';
import type { Units } from '@/types/api';

type Props = { units: Units; onChange: (units: Units) => void };

const SEGMENTS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function UnitsControl({ units, onChange }: Props): ReactElement {
  return <SegmentedControl label="Units" segments={SEGMENTS} value={units} onChange={onChange} />;
}
