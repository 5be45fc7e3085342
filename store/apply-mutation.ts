import {
  addPhotoEntry,
  addTextEntry,
  editEntry,
  removeEntry,
  replaceEntry,
} from '@/store/entry-reducers';
import { addHabit, checkHabit, editHabit, removeHabit } from '@/store/habit-reducers';
import type { Journal } from '@/store/journal';
import { addWater, importHealth, setDeviceSteps, setTypedSleep } from '@/store/metric-reducers';
import type { Mutation } from '@/store/mutations';
import { finishGymSession, removeRoutine, saveRoutine } from '@/store/routine-reducers';

/** Returns `journal` as it will be once the server has accepted `mutation`. Pure. */
export function applyMutation(journal: Journal, mutation: Mutation): Journal {
  switch (mutation.type) {
    case 'createEntry':
      return addTextEntry(journal, mutation.entry);
    case 'createPhotoEntry':
      return addPhotoEntry(journal, mutation);
    case 'updateEntry':
      return replaceEntry(journal, mutation.entryId, (entry) => editEntry(entry, mutation.changes));
    case 'estimateEntry':
      return replaceEntry(journal, mutation.entryId, (entry) => ({ ...entry, status: 'pending' }));
    case 'deleteEntry':
      return removeEntry(journal, mutation.entryId);
    case 'addWater':
      return addWater(journal, mutation);
    case 'setSleep':
      return setTypedSleep(journal, mutation);
    case 'setSteps':
      return setDeviceSteps(journal, mutation);
    case 'importHealth':
      return importHealth(journal, mutation);
    case 'createHabit':
      return addHabit(journal, mutation.habit);
    case 'updateHabit':
      return editHabit(journal, mutation);
    case 'deleteHabit':
      return removeHabit(journal, mutation.habitId);
    case 'checkHabit':
      return checkHabit(journal, mutation);
    case 'createRoutine':
    case 'updateRoutine':
      return saveRoutine(journal, mutation.routine);
    case 'deleteRoutine':
      return removeRoutine(journal, mutation.routineId);
    case 'finishGymSession':
      return finishGymSession(journal, mutation.session);
    case 'updateAccount':
      return { ...journal, account: { ...journal.account, ...mutation.changes } };
  }
}
