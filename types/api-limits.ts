// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const API_LIMITS = {
  AccountUpdate: {
    displayName: { type: 'string', maxLength: 80 },
    waterTapMl: { type: 'integer', multipleOf: 50, maximum: 1000, minimum: 50 },
  },
  ChatCreate: { text: { type: 'string', maxLength: 2000, minLength: 1 } },
  CodeRequest: { email: { type: 'string', maxLength: 254 } },
  CodeVerification: { email: { type: 'string', maxLength: 254 } },
  EntryCreate: {
    items: { type: 'array', maxItems: 50 },
    durationMin: { type: 'integer', maximum: 1440, minimum: 0 },
    distanceKm: { type: 'number', maximum: 1000, minimum: 0 },
    kcalBurned: { type: 'integer', maximum: 20000, minimum: 0 },
    rawText: { type: 'string', maxLength: 1000, minLength: 1 },
  },
  EntryItem: {
    name: { type: 'string', maxLength: 80, minLength: 1 },
    quantity: { type: 'string', maxLength: 80 },
    grams: { type: 'integer', maximum: 10000, minimum: 0 },
    kcal: { type: 'integer', maximum: 5000, minimum: 0 },
    proteinG: { type: 'number', maximum: 1250, minimum: 0 },
    carbsG: { type: 'number', maximum: 1250, minimum: 0 },
    fatG: { type: 'number', maximum: 1250, minimum: 0 },
  },
  EntryUpdate: {
    items: { type: 'array', maxItems: 50 },
    durationMin: { type: 'integer', maximum: 1440, minimum: 0 },
    distanceKm: { type: 'number', maximum: 1000, minimum: 0 },
    kcalBurned: { type: 'integer', maximum: 20000, minimum: 0 },
    rawText: { type: 'string', maxLength: 1000 },
  },
  ExerciseInput: { name: { type: 'string', maxLength: 80, minLength: 1 } },
  GymSessionCreate: {
    name: { type: 'string', maxLength: 80, minLength: 1 },
    durationMin: { type: 'integer', maximum: 1440, minimum: 0 },
    sets: { type: 'array', maxItems: 500, minItems: 1 },
  },
  HabitCreate: {
    name: { type: 'string', maxLength: 80, minLength: 1 },
    days: { type: 'array', maxItems: 7, minItems: 1 },
  },
  HabitUpdate: {
    name: { type: 'string', maxLength: 80, minLength: 1 },
    days: { type: 'array', maxItems: 7, minItems: 1 },
  },
  HealthDay: {
    steps: { type: 'integer', maximum: 200000, minimum: 0 },
    sleepMin: { type: 'integer', maximum: 1440, minimum: 0 },
  },
  HealthImport: {
    workouts: { type: 'array', maxItems: 500 },
    days: { type: 'array', maxItems: 100 },
  },
  HealthWorkout: {
    externalId: { type: 'string', maxLength: 255, minLength: 1 },
    rawText: { type: 'string', maxLength: 1000, minLength: 1 },
    durationMin: { type: 'integer', maximum: 1440, minimum: 0 },
    distanceKm: { type: 'number', maximum: 1000, minimum: 0 },
    kcalBurned: { type: 'integer', maximum: 20000, minimum: 0 },
  },
  LoginRequest: {
    email: { type: 'string', maxLength: 254 },
    password: { type: 'string', maxLength: 128, minLength: 1 },
  },
  MetricsUpdate: {
    waterMl: { type: 'integer', maximum: 100000, minimum: 0 },
    steps: { type: 'integer', maximum: 200000, minimum: 0 },
    sleepMin: { type: 'integer', maximum: 1440, minimum: 0 },
  },
  PasswordUpdate: {
    currentPassword: { type: 'string', maxLength: 128, minLength: 1 },
    newPassword: { type: 'string', maxLength: 128, minLength: 8 },
  },
  PhotoEntryCreate: { note: { type: 'string', maxLength: 1000 } },
  PurchaseCreate: { receipt: { type: 'string', maxLength: 200000, minLength: 1 } },
  RoutineCreate: {
    name: { type: 'string', maxLength: 80, minLength: 1 },
    exercises: { type: 'array', maxItems: 50, minItems: 1 },
  },
  RoutineUpdate: {
    name: { type: 'string', maxLength: 80, minLength: 1 },
    exercises: { type: 'array', maxItems: 50, minItems: 1 },
  },
  SetLog: {
    setNo: { type: 'integer', maximum: 100, minimum: 1 },
    reps: { type: 'integer', maximum: 1000, minimum: 0 },
    weightKg: { type: 'number', maximum: 1000, minimum: 0 },
    exerciseName: { type: 'string', maxLength: 80, minLength: 1 },
  },
  SetResult: {
    setNo: { type: 'integer', maximum: 100, minimum: 1 },
    reps: { type: 'integer', maximum: 1000, minimum: 0 },
    weightKg: { type: 'number', maximum: 1000, minimum: 0 },
  },
  SignupRequest: {
    email: { type: 'string', maxLength: 254 },
    password: { type: 'string', maxLength: 128, minLength: 8 },
  },
  WaterChange: { deltaMl: { type: 'integer', maximum: 100000, minimum: -100000 } },
} as const;
