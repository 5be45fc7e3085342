import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from '@/components/field-error';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { COMPACT_FONT_SCALE, radii, sizes, typography } from '@/constants/theme';
import { type ResolvedSet, toggleSet } from '@/features/routines/set-drafts';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { playLightHaptic } from '@/services/device/haptics';
import type { SetDraft } from '@/store/gym-session';
import type { Units } from '@/types/api';
import { formatSet, getUnit } from '@/utils/units';

export function SetColumnLabels({ units }: { units: Units }): ReactElement {
  const styles = useStyles();
  const columns = [
    ['Set', styles.numberColumn],
    ['Last time', styles.previousColumn],
    [getUnit('weight', units).symbol, styles.inputColumn],
    ['Reps', styles.inputColumn],
  ] as const;
  return (
    <Row aria-hidden style={styles.row}>
      {columns.map(([label, style]) => (
        <Text
          key={label}
          variant="eyebrow"
          color="textMuted"
          allowFontScaling={false}
          style={style}
        >
          {label}
        </Text>
      ))}
      <View style={styles.tickColumn} />
    </Row>
  );
}

function SetInput(props: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      selectTextOnFocus
      enterKeyHint="done"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.inputColumn, styles.input, props.value !== '' && styles.filledInput]}
      {...props}
    />
  );
}

type Props = {
  exerciseName: string;
  setNo: number;
  set: ResolvedSet;
  units: Units;
  showsError: boolean;
  onChange: (draft: SetDraft) => void;
};

export function SetRow({
  exerciseName,
  setNo,
  set,
  units,
  showsError,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { draft, suggestion } = set;
  const label = `${exerciseName}, set ${setNo}`;

  function toggleDone(): void {
    onChange(toggleSet(set));
    playLightHaptic();
  }

  return (
    <>
      <Row style={styles.row}>
        <Text
          variant="button"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.numberColumn}
        >
          {setNo}
        </Text>
        <Text
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.previousColumn}
        >
          {draft.previous ? formatSet(draft.previous, units) : '–'}
        </Text>
        <SetInput
          aria-label={`${label}, weight`}
          inputMode="decimal"
          value={draft.weight}
          placeholder={suggestion.weight || '0'}
          onChangeText={(weight) => onChange({ ...draft, weight })}
        />
        <SetInput
          aria-label={`${label}, reps`}
          inputMode="numeric"
          value={draft.reps}
          placeholder={suggestion.reps}
          onChangeText={(reps) => onChange({ ...draft, reps })}
        />
        <IconButton
          role="checkbox"
          aria-checked={draft.isDone}
          icon="checkmark"
          label={`${label}, done`}
          variant={draft.isDone ? 'primary' : 'outlined'}
          onPress={toggleDone}
        />
      </Row>
      {showsError && <FieldError message={set.error} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: 6 },
  tickColumn: { width: sizes.touchTarget },
  numberColumn: { width: 30 },
  previousColumn: { flex: 1 },
  inputColumn: { width: '19%', textAlign: 'center' },
  input: {
    ...typography.input,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    outlineColor: colors.primary,
  },
  filledInput: { fontFamily: typography.button.fontFamily },
}));
