import { ApiError } from '@/services/api/api-error';
import { type ApiClient, type HttpClient, LONG_TIMEOUT_MS } from '@/services/api/client';
import type { PhotoSource } from '@/services/device/photo-source';
import type { Mutation, MutationOf, QueuedMutation } from '@/store/mutations';

type JsonMutation = Exclude<Mutation, { type: 'createPhotoEntry' }>;

function sendJsonMutation(
  http: HttpClient,
  mutation: JsonMutation,
): Promise<{ response: Response }> {
  switch (mutation.type) {
    case 'createEntry':
      return http.POST('/entries', { body: mutation.entry });
    case 'updateEntry':
      return http.PATCH('/entries/{id}', {
        params: { path: { id: mutation.entryId } },
        body: mutation.changes,
      });
    case 'estimateEntry':
      return http.POST('/entries/{id}/estimate', { params: { path: { id: mutation.entryId } } });
    case 'deleteEntry':
      return http.DELETE('/entries/{id}', { params: { path: { id: mutation.entryId } } });
    case 'addWater':
      return http.POST('/metrics/{date}/water', {
        params: { path: { date: mutation.date } },
        body: { deltaMl: mutation.deltaMl },
      });
    case 'setSleep':
      return http.PUT('/metrics/{date}', {
        params: { path: { date: mutation.date } },
        body: { sleepMin: mutation.sleepMin },
      });
    case 'setSteps':
      return http.PUT('/metrics/{date}', {
        params: { path: { date: mutation.date } },
        body: { steps: mutation.steps },
      });
    case 'importHealth':
      return http.POST('/health/imports', {
        body: { workouts: mutation.workouts, days: mutation.days },
      });
    case 'createHabit':
      return http.POST('/habits', { body: mutation.habit });
    case 'updateHabit':
      return http.PATCH('/habits/{id}', {
        params: { path: { id: mutation.habitId } },
        body: mutation.changes,
      });
    case 'deleteHabit':
      return http.DELETE('/habits/{id}', { params: { path: { id: mutation.habitId } } });
    case 'checkHabit':
      return http.PUT('/habits/{id}/checks/{date}', {
        params: { path: { id: mutation.habitId, date: mutation.date } },
        body: { done: mutation.done },
      });
    case 'createRoutine':
      return http.POST('/routines', { body: mutation.routine });
    case 'updateRoutine': {
      const { id, ...body } = mutation.routine;
      return http.PUT('/routines/{id}', { params: { path: { id } }, body });
    }
    case 'deleteRoutine':
      return http.DELETE('/routines/{id}', { params: { path: { id: mutation.routineId } } });
    case 'finishGymSession':
      return http.POST('/gym-sessions', { body: mutation.session });
    case 'updateAccount':
      return http.PATCH('/account', { body: mutation.changes });
  }
}

async function uploadPhoto(
  api: ApiClient,
  photoSource: PhotoSource,
  idempotencyKey: string,
  { entry, photoId }: MutationOf<'createPhotoEntry'>,
): Promise<unknown> {
  const photo = await photoSource.readPhoto(photoId).catch(() => {
    // Reported as a refusal, since no retry can bring the file back.
    throw new ApiError(422, 'invalid_image', 'The queued photo file is unreadable');
  });
  const form = new FormData();
  Object.entries(entry).forEach(([name, value]) => form.append(name, value));
  form.append('photo', photo);
  // The generated type describes a file as a string, so the typed body only checks the other fields.
  const options = { body: { ...entry, photo: photoId }, bodySerializer: () => form };
  return api.request((http) => http.POST('/entries/photo', options), {
    idempotencyKey,
    timeoutMs: LONG_TIMEOUT_MS,
  });
}

export function sendMutation(
  api: ApiClient,
  photoSource: PhotoSource,
  { id, mutation }: QueuedMutation,
): Promise<unknown> {
  if (mutation.type === 'createPhotoEntry') return uploadPhoto(api, photoSource, id, mutation);
  return api.request((http) => sendJsonMutation(http, mutation), { idempotencyKey: id });
}
