import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { FormTextField } from '@/components/form-text-field';
import { NumberField } from '@/components/number-field';
import { Sheet } from '@/components/sheet';
import { MACROS } from '@/constants/macros';
import { convertItemToValues, convertValuesToItem, EMPTY_ITEM } from '@/features/entries/item-form';
import type { EntryItem } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { getQuantityFactor, isWithinItemLimits, scaleItem } from '@/utils/item-scaling';
import { NUTRITION_FIELDS } from '@/utils/nutrition';
import { readNumberField, validateLength, validateRequiredText } from '@/utils/validation';

type Props = {
  /** Undefined for a new item. */
  item: EntryItem | undefined;
  hideCalories: boolean;
  onSave: (item: EntryItem) => void;
  onRemove: () => void;
  onClose: () => void;
};

const LIMITS = API_LIMITS.EntryItem;

export function ItemSheet({ item, hideCalories, onSave, onRemove, onClose }: Props): ReactElement {
  const { control, formState, getValues, setValue, setError, handleSubmit } = useForm({
    defaultValues: convertItemToValues(item ?? EMPTY_ITEM),
  });
  // An amount rescales from the last numbers that the user saw or typed, not from the previous keystroke.
  const [baseItem, setBaseItem] = useState(item ?? EMPTY_ITEM);
  const [hasNewUnit, setHasNewUnit] = useState(false);
  const updateBaseItem = (): void => setBaseItem(convertValuesToItem(getValues()));

  function fillScaledFields(factor: number, amountFields: ('quantity' | 'grams')[]): void {
    const values = convertItemToValues(scaleItem(baseItem, factor));
    for (const field of [...amountFields, ...NUTRITION_FIELDS])
      setValue(field, values[field], { shouldValidate: formState.isSubmitted });
  }

  function rescaleByGrams(text: string): void {
    const grams = readNumberField(text, LIMITS.grams);
    if (!baseItem.grams) return;
    // An empty field undoes the scaling of the digits that were deleted last.
    const factor = grams === null || grams < 0 ? 1 : grams / baseItem.grams;
    fillScaledFields(factor, hasNewUnit ? [] : ['quantity']);
  }

  function rescaleByQuantity(text: string): void {
    const factor = getQuantityFactor(baseItem.quantity, text);
    setHasNewUnit(factor === null);
    // Another unit says nothing about the size, so it undoes the scaling of its half-typed form.
    fillScaledFields(factor ?? 1, ['grams']);
  }

  const submitForm = handleSubmit((values) => {
    const editedItem = convertValuesToItem(values);
    // While calories are hidden, no field checks the numbers that grams have rescaled.
    if (isWithinItemLimits(editedItem)) onSave(editedItem);
    else setError('grams', { message: "That's more than one item can hold." });
  });

  return (
    <Sheet
      title={item ? 'Edit item' : 'Add an item'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Butter"
        enterKeyHint="done"
        validate={(text) => validateRequiredText(text, LIMITS.name, 'Give the item a name.')}
      />
      <Columns minColumnWidth={130}>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          placeholder="Optional"
          autoCapitalize="none"
          enterKeyHint="done"
          validate={(text) => validateLength(text, LIMITS.quantity)}
          onFocus={updateBaseItem}
          onChangeText={rescaleByQuantity}
        />
        <NumberField
          control={control}
          name="grams"
          label="Grams"
          placeholder="Optional"
          limits={LIMITS.grams}
          onChangeText={rescaleByGrams}
        />
      </Columns>
      {!hideCalories && (
        <>
          <NumberField
            control={control}
            name="kcal"
            label="Calories (kcal)"
            limits={LIMITS.kcal}
            onChangeText={updateBaseItem}
          />
          <Columns minColumnWidth={90}>
            {MACROS.map(({ field, label }) => (
              <NumberField
                key={field}
                control={control}
                name={field}
                label={`${label} (g)`}
                limits={LIMITS[field]}
                onChangeText={updateBaseItem}
              />
            ))}
          </Columns>
        </>
      )}
      {item && <Button label="Remove item" variant="dangerText" onPress={onRemove} />}
    </Sheet>
  );
}
