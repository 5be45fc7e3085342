import type { ExerciseDraft, GymSession, SetDraft } from '@/store/gym-session';
import type { Routine, SetLog, Units } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { convertLimits, formatMeasureInput, readMeasureField } from '@/utils/units';
import { readNumberField, validateNumber } from '@/utils/validation';

export type SetTexts = Pick<SetDraft, 'weight' | 'reps'>;

export type ResolvedSet = {
  draft: SetDraft;
  /** Shown in grey in an empty field, and used in its place. */
  suggestion: SetTexts;
  /** Ticked or typed in. Other sets are left out of the workout. */
  isEntered: boolean;
  error: string | undefined;
} & SetTexts;

export const EMPTY_SET: SetDraft = { weight: '', reps: '', isDone: false, previous: null };

const FIRST_SESSION_SETS = [EMPTY_SET, EMPTY_SET, EMPTY_SET];
const LIMITS = API_LIMITS.SetLog;

export function createExerciseDraft({
  id,
  name,
  lastSets,
}: Routine['exercises'][number]): ExerciseDraft {
  const sets = lastSets.map(({ reps, weightKg }) => ({
    ...EMPTY_SET,
    previous: { reps, weightKg },
  }));
  return { id, name, sets: sets.length > 0 ? sets : FIRST_SESSION_SETS };
}

function validateSet({ weight, reps }: SetTexts, units: Units): string | undefined {
  const weightError = validateNumber(weight, convertLimits(LIMITS.weightKg, 'weight', units));
  if (weightError) return `Weight: ${weightError}`;
  const repsError = reps === '' ? 'Enter how many you did.' : validateNumber(reps, LIMITS.reps);
  return repsError && `Reps: ${repsError}`;
}

/** A set suggests the same set of the last session, or else the set above it. */
export function resolveSets(drafts: SetDraft[], units: Units): ResolvedSet[] {
  let textsAbove: SetTexts = { weight: '', reps: '' };
  return drafts.map((draft) => {
    const { previous } = draft;
    const suggestion = previous
      ? {
          weight: formatMeasureInput(previous.weightKg, 'weight', units),
          reps: String(previous.reps),
        }
      : textsAbove;
    const texts = {
      weight: draft.weight.trim() || suggestion.weight,
      reps: draft.reps.trim() || suggestion.reps,
    };
    const isEntered = draft.isDone || (draft.weight + draft.reps).trim() !== '';
    textsAbove = texts;
    return {
      ...texts,
      draft,
      suggestion,
      isEntered,
      error: isEntered ? validateSet(texts, units) : undefined,
    };
  });
}

/** Ticking fills the empty fields with their suggestion. Unticking empties those fields again. */
export function toggleSet({ draft, suggestion, weight, reps }: ResolvedSet): SetDraft {
  if (!draft.isDone) return { ...draft, weight, reps, isDone: true };
  return {
    ...draft,
    weight: weight === suggestion.weight ? '' : weight,
    reps: reps === suggestion.reps ? '' : reps,
    isDone: false,
  };
}

export function listSetLogs({ exercises, units }: GymSession): SetLog[] {
  return exercises.flatMap(({ id, name, sets }) =>
    resolveSets(sets, units)
      .filter(({ isEntered }) => isEntered)
      .map(({ weight, reps }, index) => ({
        exerciseId: id,
        exerciseName: name,
        setNo: index + 1,
        reps: readNumberField(reps, LIMITS.reps) ?? 0,
        weightKg: readMeasureField(weight, 'weight', units) ?? 0,
      })),
  );
}

/** Why `session` cannot be finished yet, or undefined if it can. */
export function validateSession(session: GymSession): string | undefined {
  const invalidExercise = session.exercises.find(({ sets }) =>
    resolveSets(sets, session.units).some(({ error }) => error),
  );
  if (invalidExercise) return `Check the sets of ${invalidExercise.name}.`;
  const setCount = listSetLogs(session).length;
  const { maxItems } = API_LIMITS.GymSessionCreate.sets;
  if (setCount > maxItems) return `A session holds up to ${maxItems} sets.`;
  return setCount === 0 ? 'Tick or fill in at least one set.' : undefined;
}
