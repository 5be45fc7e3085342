import type { Mutation } from '@/store/mutations';

/** The entry text that `mutation` carries, if any. */
function getEntryText(mutation: Mutation): string | undefined {
  switch (mutation.type) {
    case 'createEntry':
      return mutation.entry.rawText;
    case 'createPhotoEntry':
      return mutation.entry.note || undefined;
    case 'updateEntry':
      return mutation.changes.rawText;
    default:
      return undefined;
  }
}

const MUTATION_LABELS: Record<Mutation['type'], string> = {
  createEntry: 'New entry',
  createPhotoEntry: 'Photo',
  updateEntry: 'Change to an entry',
  estimateEntry: 'New estimate',
  deleteEntry: 'Deleting an entry',
  addWater: 'Water',
  setSleep: 'Sleep',
  setSteps: 'Steps',
  importHealth: 'Import from Health',
  createHabit: 'New habit',
  updateHabit: 'Change to a habit',
  deleteHabit: 'Deleting a habit',
  checkHabit: 'Habit tick',
  createRoutine: 'New gym routine',
  updateRoutine: 'Change to a gym routine',
  deleteRoutine: 'Deleting a gym routine',
  finishGymSession: 'Gym session',
  updateAccount: 'Change to your settings',
};

export function describeMutation(mutation: Mutation): string {
  const text = getEntryText(mutation);
  return text === undefined
    ? MUTATION_LABELS[mutation.type]
    : `${MUTATION_LABELS[mutation.type]}: ${text}`;
}

const REJECTION_REASONS: Record<string, string> = {
  set_aside: 'You set this aside.',
  not_found: 'What it belongs to has been deleted, or was never saved.',
  invalid_image: "That file isn't a photo that Dayleaf can read.",
  too_large: "It's too large to send.",
};

export function describeRejection(reason: string): string {
  return REJECTION_REASONS[reason] ?? "Dayleaf couldn't save it as it is.";
}
