// Short names for the generated schemas.
import type { components } from '@/types/api-schema';

export type Schemas = components['schemas'];

export type Account = Schemas['AccountResponse'];
export type Units = Account['units'];
export type Counter = keyof Schemas['Counters'];
export type Entry = Schemas['EntryResponse'];
export type EntryKind = Entry['kind'];
export type EntryItem = Entry['items'][number];
export type SetLog = Entry['setLogs'][number];
export type FrequentMeal = Schemas['FrequentMeal'];
export type Day = Schemas['DayResponse'];
export type Metrics = Day['metrics'];
export type HabitCheck = Day['habitChecks'][number];
export type Habit = Schemas['HabitResponse'];
export type Routine = Schemas['RoutineResponse'];
export type Summary = Schemas['SummaryResponse'];
export type Period = Summary['period'];
export type Reading = Schemas['ReadingResponse'];
export type ChatMessage = Schemas['ChatMessageResponse'];
export type Change = Omit<Schemas['ChangeEvent'], 'type'>;
export type ChatPage = Schemas['ChatPage'];
