// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Up */
    post: operations['sign_up'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log In */
    post: operations['log_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Code */
    post: operations['request_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Code */
    post: operations['verify_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Log Out */
    post: operations['log_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Change Password */
    put: operations['change_password'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Account */
    get: operations['get_account'];
    put?: never;
    post?: never;
    /** Delete Account */
    delete: operations['delete_account'];
    options?: never;
    head?: never;
    /** Update Account */
    patch: operations['update_account'];
    trace?: never;
  };
  '/entries/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Photo Entry */
    post: operations['create_photo_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries/{id}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Entry Photo */
    get: operations['get_entry_photo'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Entry */
    post: operations['create_entry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/entries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Entry */
    delete: operations['delete_entry'];
    options?: never;
    head?: never;
    /** Update Entry */
    patch: operations['update_entry'];
    trace?: never;
  };
  '/entries/{id}/estimate': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Estimate */
    post: operations['request_estimate'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meals/frequent': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Frequent Meals */
    get: operations['list_frequent_meals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/days/{date}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Day */
    get: operations['get_day'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/metrics/{date}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Metrics */
    put: operations['update_metrics'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/metrics/{date}/water': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Water */
    post: operations['add_water'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/habits': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Habits */
    get: operations['list_habits'];
    put?: never;
    /** Create Habit */
    post: operations['create_habit'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/habits/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Habit */
    delete: operations['delete_habit'];
    options?: never;
    head?: never;
    /** Update Habit */
    patch: operations['update_habit'];
    trace?: never;
  };
  '/habits/{id}/checks/{date}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set Habit Check */
    put: operations['set_habit_check'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/habit-checks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Habit Checks */
    get: operations['list_habit_checks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routines': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Routines */
    get: operations['list_routines'];
    put?: never;
    /** Create Routine */
    post: operations['create_routine'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routines/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Routine */
    put: operations['update_routine'];
    post?: never;
    /** Delete Routine */
    delete: operations['delete_routine'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/gym-sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Gym Session */
    post: operations['create_gym_session'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Import Health Data */
    post: operations['import_health_data'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/summaries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Summary
     * @description A startDate inside a week or month selects that week or month.
     */
    get: operations['get_summary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/readings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Reading */
    get: operations['get_reading'];
    put?: never;
    /**
     * Create Reading
     * @description Returns the period's stored reading without a charge, unless regenerate is true.
     */
    post: operations['create_reading'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/readings/{id}/report': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report Reading */
    post: operations['report_reading'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/chat': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send Chat Message
     * @description Returns the reply. The same id again returns the stored reply without a second charge.
     */
    post: operations['send_chat_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/chat/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Chat Messages */
    get: operations['list_chat_messages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/chat/messages/{id}/report': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report Chat Message */
    post: operations['report_chat_message'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/billing/purchases': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Purchase */
    post: operations['create_purchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/export.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export Csv */
    get: operations['export_csv'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/healthz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Readiness
     * @description Succeeds while PostgreSQL answers. The API accepts writes without Redis.
     */
    get: operations['check_readiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export interface webhooks {
  events: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Describe Event
     * @description A message of the WebSocket at /events, listed here because OpenAPI has no WebSockets.
     *
     *     The client sends `{"token": "..."}`. The server answers `{"type": "ready"}` and then sends a
     *     ChangeEvent after each commit. It closes with 4401 if the token is invalid or revoked, and with
     *     1013 if events may have been lost.
     */
    post: operations['receive_event'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export interface components {
  schemas: {
    /** AccountResponse */
    AccountResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /** Displayname */
      displayName: string;
      units: components['schemas']['Units'];
      /** Watertapml */
      waterTapMl: number;
      /** Healthlinked */
      healthLinked: boolean;
      tier: components['schemas']['Tier'];
      /** Premiumuntil */
      premiumUntil: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Timezone */
      timeZone: string;
      /** Hidecalories */
      hideCalories: boolean;
      /** Remindersenabled */
      remindersEnabled: boolean;
      /** Aiconsentaccepted */
      aiConsentAccepted: boolean;
      /** Haspassword */
      hasPassword: boolean;
      usage: components['schemas']['UsageResponse'];
      limits: components['schemas']['Counters'];
      tierLimits: components['schemas']['TierLimits'];
    };
    /** AccountUpdate */
    AccountUpdate: {
      /** Displayname */
      displayName?: string;
      /**
       * Units
       * @enum {string}
       */
      units?: 'metric' | 'imperial';
      /** Watertapml */
      waterTapMl?: number;
      /** Healthlinked */
      healthLinked?: boolean;
      /** Timezone */
      timeZone?: string;
      /** Hidecalories */
      hideCalories?: boolean;
      /** Remindersenabled */
      remindersEnabled?: boolean;
      /** Aiconsentaccepted */
      aiConsentAccepted?: boolean;
    };
    /** ChangeEvent */
    ChangeEvent: {
      /**
       * Type
       * @constant
       */
      type: 'changed';
      topic: components['schemas']['Topic'];
      /** Date */
      date: string | null;
    };
    /** ChatCreate */
    ChatCreate: {
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /** Text */
      text: string;
    };
    /** ChatMessageResponse */
    ChatMessageResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      role: components['schemas']['ChatRole'];
      /** Text */
      text: string;
      /** Suggestions */
      suggestions: string[];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ChatPage */
    ChatPage: {
      /** Messages */
      messages: components['schemas']['ChatMessageResponse'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /**
     * ChatRole
     * @enum {string}
     */
    ChatRole: 'user' | 'assistant';
    /** CodeRequest */
    CodeRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /** CodeVerification */
    CodeVerification: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Code */
      code: string;
      /** Disclaimeraccepted */
      disclaimerAccepted?: boolean;
      /** Timezone */
      timeZone?: string;
    };
    /** Counters */
    Counters: {
      /** Parses */
      parses: number;
      /** Photos */
      photos: number;
      /** Chats */
      chats: number;
      /** Readings */
      readings: number;
    };
    /**
     * DailyFigures
     * @description The totals of one day, or their averages over several.
     */
    DailyFigures: {
      /** Kcal */
      kcal: number;
      /** Proteing */
      proteinG: number;
      /** Carbsg */
      carbsG: number;
      /** Fatg */
      fatG: number;
      /** Kcalburned */
      kcalBurned: number;
      /** Waterml */
      waterMl: number;
      /** Steps */
      steps: number;
      /** Sleepmin */
      sleepMin: number | null;
    };
    /** DayResponse */
    DayResponse: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Entries */
      entries: components['schemas']['EntryResponse'][];
      totals: components['schemas']['DayTotals'];
      metrics: components['schemas']['MetricsResponse'];
      /** Habitchecks */
      habitChecks: components['schemas']['HabitCheckResponse'][];
      /** Movedentries */
      movedEntries: components['schemas']['MovedEntry'][];
    };
    /** DayTotals */
    DayTotals: {
      /** Kcal */
      kcal: number;
      /** Proteing */
      proteinG: number;
      /** Carbsg */
      carbsG: number;
      /** Fatg */
      fatG: number;
      /** Kcalburned */
      kcalBurned: number;
    };
    /** EntryCreate */
    EntryCreate: {
      /** Items */
      items?: components['schemas']['EntryItem'][];
      /** Durationmin */
      durationMin?: number | null;
      /** Distancekm */
      distanceKm?: number | null;
      /** Kcalburned */
      kcalBurned?: number | null;
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /** Rawtext */
      rawText: string;
      /**
       * Kind
       * @default auto
       * @enum {string}
       */
      kind?: 'auto' | 'food' | 'activity' | 'leisure';
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Time */
      time: string;
      /**
       * Writtenon
       * Format: date
       * @description The date of writing, which "yesterday" counts from. Defaults to date.
       */
      writtenOn?: string;
      /**
       * Source
       * @default text
       * @enum {string}
       */
      source?: 'text' | 'manual';
    };
    /** EntryItem */
    EntryItem: {
      /** Name */
      name: string;
      /**
       * Quantity
       * @default
       */
      quantity: string;
      /** Grams */
      grams: number | null;
      /** Kcal */
      kcal: number;
      /** Proteing */
      proteinG: number;
      /** Carbsg */
      carbsG: number;
      /** Fatg */
      fatG: number;
      /**
       * Estimated
       * @description False for a food that was not recognized.
       * @default true
       */
      estimated: boolean;
    };
    /**
     * EntryKind
     * @enum {string}
     */
    EntryKind: 'food' | 'activity' | 'leisure';
    /** EntryResponse */
    EntryResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Time */
      time: string;
      kind: components['schemas']['EntryKind'];
      source: components['schemas']['EntrySource'];
      /** Rawtext */
      rawText: string;
      status: components['schemas']['EntryStatus'];
      /** Kcal */
      kcal: number;
      /** Proteing */
      proteinG: number;
      /** Carbsg */
      carbsG: number;
      /** Fatg */
      fatG: number;
      /** Durationmin */
      durationMin: number | null;
      /** Distancekm */
      distanceKm: number | null;
      /** Kcalburned */
      kcalBurned: number | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Hasphoto */
      hasPhoto: boolean;
      /** Confirmed */
      confirmed: boolean;
      /** Externalid */
      externalId: string | null;
      /** Items */
      items: components['schemas']['EntryItem'][];
      /** Setlogs */
      setLogs: components['schemas']['SetLog'][];
    };
    /**
     * EntrySource
     * @enum {string}
     */
    EntrySource: 'text' | 'photo' | 'manual' | 'health' | 'routine';
    /**
     * EntryStatus
     * @enum {string}
     */
    EntryStatus: 'pending' | 'parsed' | 'failed' | 'edited';
    /** EntryUpdate */
    EntryUpdate: {
      /** Items */
      items?: components['schemas']['EntryItem'][];
      /** Durationmin */
      durationMin?: number | null;
      /** Distancekm */
      distanceKm?: number | null;
      /** Kcalburned */
      kcalBurned?: number | null;
      /** Rawtext */
      rawText?: string;
      /**
       * Date
       * Format: date
       */
      date?: string;
      /**
       * Time
       * Format: time
       */
      time?: string;
      /**
       * EntryKind
       * @enum {string}
       */
      kind?: 'food' | 'activity' | 'leisure';
      /** Confirmed */
      confirmed?: boolean;
    };
    /** ErrorResponse */
    ErrorResponse: {
      /** Code */
      code: string;
      /** Message */
      message: string;
    };
    /** ExerciseInput */
    ExerciseInput: {
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /** Name */
      name: string;
    };
    /** ExerciseResponse */
    ExerciseResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Order */
      order: number;
      /** Lastsets */
      lastSets: components['schemas']['SetResult'][];
    };
    /** FrequentMeal */
    FrequentMeal: {
      /**
       * Entryid
       * Format: uuid
       */
      entryId: string;
      /** Rawtext */
      rawText: string;
      /** Kcal */
      kcal: number;
      /** Items */
      items: components['schemas']['EntryItem'][];
      /** Logcount */
      logCount: number;
    };
    /** GymSessionCreate */
    GymSessionCreate: {
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /**
       * Routineid
       * Format: uuid
       */
      routineId: string;
      /** Name */
      name: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Time */
      time: string;
      /** Durationmin */
      durationMin?: number | null;
      /** Sets */
      sets: components['schemas']['SetLog'][];
    };
    /** HabitCheckResponse */
    HabitCheckResponse: {
      /**
       * Habitid
       * Format: uuid
       */
      habitId: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Done */
      done: boolean;
    };
    /** HabitCheckUpdate */
    HabitCheckUpdate: {
      /** Done */
      done: boolean;
    };
    /** HabitCreate */
    HabitCreate: {
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /** Name */
      name: string;
      /** Time */
      time?: string | null;
      /** Days */
      days: number[];
      /**
       * Reminder
       * @default false
       */
      reminder?: boolean;
    };
    /** HabitResponse */
    HabitResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Time */
      time: string | null;
      /** Days */
      days: number[];
      /** Reminder */
      reminder: boolean;
      /** Archived */
      archived: boolean;
    };
    /** HabitUpdate */
    HabitUpdate: {
      /** Name */
      name?: string;
      /** Time */
      time?: string | null;
      /** Days */
      days?: number[];
      /** Reminder */
      reminder?: boolean;
      /** Archived */
      archived?: boolean;
    };
    /** HealthDay */
    HealthDay: {
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Steps */
      steps?: number | null;
      /** Sleepmin */
      sleepMin?: number | null;
    };
    /** HealthImport */
    HealthImport: {
      /** Workouts */
      workouts: components['schemas']['HealthWorkout'][];
      /** Days */
      days: components['schemas']['HealthDay'][];
    };
    /** HealthWorkout */
    HealthWorkout: {
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /** Externalid */
      externalId: string;
      /** Rawtext */
      rawText: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Time */
      time: string;
      /** Durationmin */
      durationMin: number;
      /** Distancekm */
      distanceKm?: number | null;
      /** Kcalburned */
      kcalBurned?: number | null;
    };
    /** LoginRequest */
    LoginRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /** MetricsResponse */
    MetricsResponse: {
      /** Waterml */
      waterMl: number;
      /** Steps */
      steps: number;
      /** Sleepmin */
      sleepMin: number | null;
      stepsSource: components['schemas']['StepsSource'];
      sleepSource: components['schemas']['SleepSource'] | null;
    };
    /** MetricsUpdate */
    MetricsUpdate: {
      /** Waterml */
      waterMl?: number;
      /** Steps */
      steps?: number;
      /** @default device */
      stepsSource?: components['schemas']['StepsSource'];
      /** Sleepmin */
      sleepMin?: number | null;
      /** @default manual */
      sleepSource?: components['schemas']['SleepSource'];
    };
    /**
     * MovedEntry
     * @description An entry that was sent on the requested date, and that time words moved to `date`.
     */
    MovedEntry: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Time */
      time: string;
    };
    /** PasswordUpdate */
    PasswordUpdate: {
      /** Currentpassword */
      currentPassword?: string;
      /** Newpassword */
      newPassword: string;
    };
    /**
     * Period
     * @enum {string}
     */
    Period: 'day' | 'week' | 'month';
    /** PhotoEntryCreate */
    PhotoEntryCreate: {
      /**
       * Photo
       * Format: binary
       */
      photo: string;
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      /** Note */
      note?: string;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Time */
      time: string;
      /**
       * Writtenon
       * Format: date
       * @description The date of writing, which "yesterday" counts from. Defaults to date.
       */
      writtenOn?: string;
      /**
       * Source
       * @default photo
       * @enum {string}
       */
      source?: 'photo' | 'manual';
    };
    /**
     * ProductId
     * @enum {string}
     */
    ProductId: 'premium_monthly' | 'premium_yearly';
    /** PurchaseCreate */
    PurchaseCreate: {
      productId: components['schemas']['ProductId'];
      /** Receipt */
      receipt: string;
    };
    /** ReadingCreate */
    ReadingCreate: {
      /**
       * Id
       * Format: uuid
       */
      id?: string;
      period: components['schemas']['Period'];
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      /**
       * Regenerate
       * @default false
       */
      regenerate?: boolean;
    };
    /** ReadingResponse */
    ReadingResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      period: components['schemas']['Period'];
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      /** Text */
      text: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Outdated */
      outdated: boolean;
    };
    /** RoutineCreate */
    RoutineCreate: {
      /** Name */
      name: string;
      /** Exercises */
      exercises: components['schemas']['ExerciseInput'][];
      /**
       * Id
       * Format: uuid
       */
      id?: string;
    };
    /** RoutineResponse */
    RoutineResponse: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Lastsessiondate */
      lastSessionDate: string | null;
      /** Exercises */
      exercises: components['schemas']['ExerciseResponse'][];
    };
    /** RoutineUpdate */
    RoutineUpdate: {
      /** Name */
      name: string;
      /** Exercises */
      exercises: components['schemas']['ExerciseInput'][];
    };
    /** SessionResponse */
    SessionResponse: {
      /** Token */
      token: string;
      user: components['schemas']['AccountResponse'];
    };
    /** SetLog */
    SetLog: {
      /** Setno */
      setNo: number;
      /** Reps */
      reps: number;
      /**
       * Weightkg
       * @description 0 is body weight.
       */
      weightKg: number;
      /**
       * Exerciseid
       * Format: uuid
       */
      exerciseId: string;
      /** Exercisename */
      exerciseName: string;
    };
    /** SetResult */
    SetResult: {
      /** Setno */
      setNo: number;
      /** Reps */
      reps: number;
      /**
       * Weightkg
       * @description 0 is body weight.
       */
      weightKg: number;
    };
    /** SignupRequest */
    SignupRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
      /** Disclaimeraccepted */
      disclaimerAccepted?: boolean;
      /** Timezone */
      timeZone?: string;
    };
    /**
     * SleepSource
     * @enum {string}
     */
    SleepSource: 'manual' | 'health';
    /**
     * StepsSource
     * @enum {string}
     */
    StepsSource: 'device' | 'health';
    /** SummaryDay */
    SummaryDay: {
      /** Kcal */
      kcal: number;
      /** Proteing */
      proteinG: number;
      /** Carbsg */
      carbsG: number;
      /** Fatg */
      fatG: number;
      /** Kcalburned */
      kcalBurned: number;
      /** Waterml */
      waterMl: number;
      /** Steps */
      steps: number;
      /** Sleepmin */
      sleepMin: number | null;
      /**
       * Date
       * Format: date
       */
      date: string;
      /** Entrycount */
      entryCount: number;
      /** Habitsdone */
      habitsDone: number;
    };
    /** SummaryResponse */
    SummaryResponse: {
      period: components['schemas']['Period'];
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      /**
       * Enddate
       * Format: date
       */
      endDate: string;
      /** Days */
      days: components['schemas']['SummaryDay'][];
      /** Loggeddaycount */
      loggedDayCount: number;
      /** Workoutcount */
      workoutCount: number;
      averages: components['schemas']['DailyFigures'];
      /** Bestday */
      bestDay: string | null;
      /** Kcalbyhour */
      kcalByHour: number[];
    };
    /**
     * Tier
     * @enum {string}
     */
    Tier: 'free' | 'premium';
    /** TierLimits */
    TierLimits: {
      free: components['schemas']['Counters'];
      premium: components['schemas']['Counters'];
    };
    /**
     * Topic
     * @enum {string}
     */
    Topic: 'entries' | 'metrics' | 'habitChecks' | 'habits' | 'routines' | 'account';
    /**
     * Units
     * @enum {string}
     */
    Units: 'metric' | 'imperial';
    /** UsageResponse */
    UsageResponse: {
      /** Parses */
      parses: number;
      /** Photos */
      photos: number;
      /** Chats */
      chats: number;
      /** Readings */
      readings: number;
      /**
       * Date
       * Format: date
       */
      date: string;
      /**
       * Resetsat
       * Format: date-time
       */
      resetsAt: string;
    };
    /** WaterChange */
    WaterChange: {
      /** Deltaml */
      deltaMl: number;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  sign_up: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignupRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  log_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verify_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeVerification'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  log_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  change_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_account: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_photo_entry: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['PhotoEntryCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EntryResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_entry_photo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': unknown;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_entry: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EntryCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EntryResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_entry: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_entry: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EntryUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EntryResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_estimate: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EntryResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_frequent_meals: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FrequentMeal'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_day: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        date: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DayResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_metrics: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        date: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MetricsUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MetricsResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  add_water: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        date: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WaterChange'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MetricsResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_habits: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HabitResponse'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_habit: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HabitCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HabitResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_habit: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_habit: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HabitUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HabitResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  set_habit_check: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
        date: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HabitCheckUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HabitCheckResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_habit_checks: {
    parameters: {
      query: {
        startDate: string;
        endDate: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HabitCheckResponse'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_routines: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoutineResponse'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_routine: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoutineCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoutineResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_routine: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RoutineUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoutineResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_routine: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_gym_session: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['GymSessionCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EntryResponse'];
        };
      };
      /** @description Replay of a write whose row has been deleted since */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  import_health_data: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HealthImport'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_summary: {
    parameters: {
      query: {
        period: components['schemas']['Period'];
        startDate: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SummaryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_reading: {
    parameters: {
      query: {
        period: components['schemas']['Period'];
        startDate: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReadingResponse'] | null;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_reading: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReadingCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReadingResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  report_reading: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  send_chat_message: {
    parameters: {
      query?: never;
      header?: {
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChatCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChatMessageResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_chat_messages: {
    parameters: {
      query?: {
        before?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChatPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  report_chat_message: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_purchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PurchaseCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  export_csv: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  check_readiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            [key: string]: string;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  receive_event: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangeEvent'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Default Response */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
    };
  };
}
