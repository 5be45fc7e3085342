import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { NumberField } from '@/components/number-field';
import { Sheet } from '@/components/sheet';
import { useAccount } from '@/hooks/use-journal';
import type { EntryChanges } from '@/store/mutations';
import type { Entry } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { formatNumberInput } from '@/utils/numbers';
import { convertLimits, formatMeasureInput, getUnit, readMeasureField } from '@/utils/units';
import { readNumberField } from '@/utils/validation';

type Props = { entry: Entry; onSave: (changes: EntryChanges) => void; onClose: () => void };

const LIMITS = API_LIMITS.EntryUpdate;

export function ActivitySheet({ entry, onSave, onClose }: Props): ReactElement {
  const { units, hideCalories } = useAccount();
  const isActivity = entry.kind === 'activity';
  const {
    control,
    formState: { isDirty, dirtyFields },
    handleSubmit,
  } = useForm({
    defaultValues: {
      duration: formatNumberInput(entry.durationMin),
      distance: formatMeasureInput(entry.distanceKm, 'distance', units),
      kcalBurned: formatNumberInput(entry.kcalBurned),
    },
  });

  // Only edited fields are saved: a distance that passed through miles would otherwise drift.
  const submitForm = handleSubmit((values) => {
    onSave({
      ...(dirtyFields.duration && {
        durationMin: readNumberField(values.duration, LIMITS.durationMin),
      }),
      ...(dirtyFields.distance && {
        distanceKm: readMeasureField(values.distance, 'distance', units),
      }),
      ...(dirtyFields.kcalBurned && {
        kcalBurned: readNumberField(values.kcalBurned, LIMITS.kcalBurned),
      }),
    });
    onClose();
  });

  return (
    <Sheet
      title={isActivity ? 'Edit activity' : 'Edit duration'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitForm} />}
    >
      <NumberField
        control={control}
        name="duration"
        label="Duration (minutes)"
        limits={LIMITS.durationMin}
      />
      {isActivity && (
        <NumberField
          control={control}
          name="distance"
          label={`Distance (${getUnit('distance', units).symbol})`}
          limits={convertLimits(LIMITS.distanceKm, 'distance', units)}
        />
      )}
      {isActivity && !hideCalories && (
        <NumberField
          control={control}
          name="kcalBurned"
          label="Burned (kcal)"
          limits={LIMITS.kcalBurned}
        />
      )}
    </Sheet>
  );
}
