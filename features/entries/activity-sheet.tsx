import { type ReactElement, useState } from 'react';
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
    setValue,
    handleSubmit,
  } = useForm({
    defaultValues: {
      duration: formatNumberInput(entry.durationMin),
      distance: formatMeasureInput(entry.distanceKm, 'distance', units),
      kcalBurned: formatNumberInput(entry.kcalBurned),
    },
  });

  const [isBurnedTyped, setIsBurnedTyped] = useState(false);

  /** Estimated burned kcal follow the duration or the distance, until the user types their own. */
  function rescaleBurned(amount: number | null, savedAmount: number | null): void {
    if (isBurnedTyped || entry.source === 'health' || !entry.kcalBurned || !savedAmount) return;
    const factor = amount === null || amount < 0 ? 1 : amount / savedAmount;
    setValue(
      'kcalBurned',
      formatNumberInput(Math.min(LIMITS.kcalBurned.maximum, entry.kcalBurned * factor)),
      { shouldDirty: true },
    );
  }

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
        onChangeText={(text) =>
          rescaleBurned(readNumberField(text, LIMITS.durationMin), entry.durationMin)
        }
      />
      {isActivity && (
        <NumberField
          control={control}
          name="distance"
          label={`Distance (${getUnit('distance', units).symbol})`}
          limits={convertLimits(LIMITS.distanceKm, 'distance', units)}
          onChangeText={(text) =>
            rescaleBurned(readMeasureField(text, 'distance', units), entry.distanceKm)
          }
        />
      )}
      {isActivity && !hideCalories && (
        <NumberField
          control={control}
          name="kcalBurned"
          label="Burned (kcal)"
          limits={LIMITS.kcalBurned}
          onChangeText={() => setIsBurnedTyped(true)}
        />
      )}
    </Sheet>
  );
}
