import type { Account, ChatMessage, Entry, EntryItem, Habit, Routine } from '@/types/api';
import { sumNutrition } from '@/utils/nutrition';

/** A Tuesday. The fake clock starts on it at 08:10 in Berlin. */
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';

const FREE_LIMITS = { parses: 15, photos: 3, chats: 10, readings: 2 };
const PREMIUM_LIMITS = { parses: 100, photos: 20, chats: 100, readings: 10 };

export const EGGS: EntryItem = {
  name: 'Egg',
  quantity: '2 large',
  grams: 100,
  kcal: 144,
  proteinG: 13,
  carbsG: 1,
  fatG: 10,
  estimated: true,
};
export const TOAST: EntryItem = {
  name: 'Toast',
  quantity: '1 slice',
  grams: 28,
  kcal: 80,
  proteinG: 3,
  carbsG: 14,
  fatG: 1,
  estimated: true,
};

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-maya',
    email: 'maya@example.com',
    displayName: 'Maya',
    units: 'metric',
    waterTapMl: 250,
    healthLinked: false,
    tier: 'free',
    premiumUntil: null,
    createdAt: '2027-01-01T09:00:00Z',
    timeZone: 'Europe/Berlin',
    hideCalories: false,
    remindersEnabled: true,
    aiConsentAccepted: true,
    hasPassword: true,
    usage: {
      date: TODAY,
      resetsAt: '2027-01-12T23:00:00Z',
      parses: 0,
      photos: 0,
      chats: 0,
      readings: 0,
    },
    limits: overrides.tier === 'premium' ? PREMIUM_LIMITS : FREE_LIMITS,
    tierLimits: { free: FREE_LIMITS, premium: PREMIUM_LIMITS },
    ...overrides,
  };
}

export function buildEntry({ items = [EGGS, TOAST], ...overrides }: Partial<Entry> = {}): Entry {
  return {
    id: 'entry-1',
    date: TODAY,
    time: '08:10',
    kind: 'food',
    source: 'text',
    rawText: 'two eggs and toast',
    status: 'parsed',
    durationMin: null,
    distanceKm: null,
    kcalBurned: null,
    createdAt: '2027-01-12T07:10:00Z',
    hasPhoto: false,
    confirmed: true,
    externalId: null,
    setLogs: [],
    ...overrides,
    items,
    ...sumNutrition(items),
  };
}

export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  return {
    id: 'habit-1',
    name: 'Stretch',
    time: null,
    days: [0, 1, 2, 3, 4, 5, 6],
    reminder: false,
    archived: false,
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    id: 'routine-1',
    name: 'Upper body',
    lastSessionDate: null,
    exercises: [{ id: 'exercise-1', name: 'Bench press', order: 0, lastSets: [] }],
    ...overrides,
  };
}

export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'message-1',
    role: 'user',
    text: 'Hello',
    suggestions: [],
    createdAt: '2027-01-12T07:10:00Z',
    ...overrides,
  };
}
