import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Field } from '@/components/field';
import { FieldError } from '@/components/field-error';
import { NumberField } from '@/components/number-field';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { useSession } from '@/hooks/use-session';
import { API_LIMITS } from '@/types/api-limits';
import { formatDuration } from '@/utils/date-formats';
import { formatNumberInput } from '@/utils/numbers';
import { readNumberField } from '@/utils/validation';

type Props = { date: string; sleepMin: number | null; canClear: boolean; onClose: () => void };

const MINUTE_LIMITS = API_LIMITS.MetricsUpdate.sleepMin;
const HOUR_LIMITS = { type: 'number', minimum: 0, maximum: MINUTE_LIMITS.maximum / 60 } as const;
const USUAL_DURATIONS = [360, 420, 450, 480, 540].map((value) => ({
  value,
  label: formatDuration(value),
}));

export function SleepSheet({ date, sleepMin, canClear, onClose }: Props): ReactElement {
  const { sync } = useSession();
  const {
    control,
    formState: { errors, isDirty },
    setError,
    handleSubmit,
  } = useForm({
    defaultValues: {
      hours: formatNumberInput(sleepMin && Math.floor(sleepMin / 60)),
      minutes: formatNumberInput(sleepMin && sleepMin % 60),
    },
  });

  function saveSleep(totalMin: number | null): void {
    sync.enqueue({ type: 'setSleep', date, sleepMin: totalMin });
    onClose();
  }

  const submitForm = handleSubmit((values) => {
    const hours = readNumberField(values.hours, HOUR_LIMITS);
    const minutes = readNumberField(values.minutes, MINUTE_LIMITS);
    const totalMin = Math.round((hours ?? 0) * 60 + (minutes ?? 0));
    if (hours === null && minutes === null)
      setError('root', { message: 'Enter how long you slept.' });
    else if (totalMin > MINUTE_LIMITS.maximum)
      setError('root', { message: `A day has only ${HOUR_LIMITS.maximum} hours.` });
    else saveSleep(totalMin);
  });

  return (
    <Sheet
      title="How long did you sleep?"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <Field label="The night that ended on this day">
        <SegmentedControl
          label="Usual lengths of sleep"
          segments={USUAL_DURATIONS}
          value={sleepMin}
          onChange={saveSleep}
        />
      </Field>
      <Columns minColumnWidth={100}>
        <NumberField
          control={control}
          name="hours"
          label="Hours"
          placeholder="0"
          limits={HOUR_LIMITS}
        />
        <NumberField
          control={control}
          name="minutes"
          label="Minutes"
          placeholder="0"
          limits={MINUTE_LIMITS}
        />
      </Columns>
      <FieldError message={errors.root?.message} />
      {canClear && (
        <Button label="Clear this night" variant="mutedText" onPress={() => saveSleep(null)} />
      )}
    </Sheet>
  );
}
