// Which resources a change on the server makes stale. A null date stands for any date.
import type { Resource } from '@/services/sync/resources';
import type { Mutation } from '@/store/mutations';
import type { Change, Period } from '@/types/api';
import { getPeriodStart } from '@/utils/dates';

export function listChanges(mutation: Mutation): Change[] {
  switch (mutation.type) {
    case 'createEntry':
    case 'createPhotoEntry':
    case 'updateEntry':
    case 'estimateEntry':
    case 'deleteEntry':
      // Time words, an edit or another phone may have moved the entry to any date.
      return [{ topic: 'entries', date: null }];
    case 'addWater':
    case 'setSleep':
    case 'setSteps':
      return [{ topic: 'metrics', date: mutation.date }];
    case 'importHealth':
      return [{ topic: 'metrics', date: null }];
    case 'checkHabit':
      return [{ topic: 'habitChecks', date: mutation.date }];
    case 'createHabit':
    case 'updateHabit':
      return [{ topic: 'habits', date: null }];
    case 'deleteHabit':
      return [
        { topic: 'habits', date: null },
        { topic: 'habitChecks', date: null },
      ];
    case 'createRoutine':
    case 'updateRoutine':
    case 'deleteRoutine':
      return [{ topic: 'routines', date: null }];
    case 'finishGymSession':
      return [
        { topic: 'routines', date: null },
        { topic: 'entries', date: mutation.session.date },
      ];
    case 'updateAccount':
      return [{ topic: 'account', date: null }];
  }
}

export function isAffected(resource: Resource, { topic, date }: Change): boolean {
  const isDayTopic = topic === 'entries' || topic === 'metrics' || topic === 'habitChecks';
  const isWithin = (period: Period, startDate: string): boolean =>
    date === null || getPeriodStart(period, date) === startDate;

  switch (resource.type) {
    case 'account':
      // An estimate spends or refunds a credit.
      return topic === 'account' || topic === 'entries';
    case 'chat':
      return false;
    case 'frequentMeals':
      return topic === 'entries';
    case 'habits':
    case 'routines':
      return topic === resource.type;
    case 'day':
      return isDayTopic && isWithin('day', resource.date);
    case 'habitWeek':
      return topic === 'habitChecks' && isWithin('week', resource.startDate);
    case 'summary':
    case 'reading':
      return isDayTopic && isWithin(resource.period, resource.startDate);
  }
}
