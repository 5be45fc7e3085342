import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormSubmit } from '@/components/form-submit';
import { FormTextField } from '@/components/form-text-field';
import { Sheet } from '@/components/sheet';
import { Photo } from '@/features/photos/photo';
import { PhotoOriginList } from '@/features/photos/photo-origin-list';
import { useCreditsLeft } from '@/hooks/use-credits';
import { useServices } from '@/hooks/use-services';
import { useSession, useStatus } from '@/hooks/use-session';
import { getLocalDateTime } from '@/services/device/clock';
import { playLightHaptic } from '@/services/device/haptics';
import type { PickResult } from '@/services/device/photo-picker';
import { API_LIMITS } from '@/types/api-limits';
import { validateLength } from '@/utils/validation';

type Props = { date: string; initialResult: PickResult; onClose: () => void };

export function PhotoSheet({ date, initialResult, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { photoSource, clock, generateId } = useServices();
  const { stores, sync } = useSession();
  const isOnline = useStatus((status) => status.isOnline);
  const canEstimateNow = useCreditsLeft('photos') > 0 && isOnline;
  const [result, setResult] = useState(initialResult);
  const {
    control,

    setError,
    handleSubmit,
  } = useForm({ defaultValues: { note: stores.logDraft.getState().text } });

  async function logPhoto(uri: string, note: string): Promise<void> {
    const photoId = await photoSource.storePhoto(uri).catch(() => null);
    if (photoId === null)
      return setError('root', {
        message: "There's no room on this phone for the photo. Free some space and try again.",
      });
    const { date: writtenOn, time } = getLocalDateTime(clock);
    const entry = {
      id: generateId(),
      note,
      date,
      time,
      writtenOn,
      source: 'photo',
    } as const;
    sync.enqueue({ type: 'createPhotoEntry', entry, photoId });
    stores.logDraft.setState({ text: '' });
    playLightHaptic();
    onClose();
    if (canEstimateNow) navigation.navigate('EntryDetail', { entryId: entry.id });
  }

  if (result.status !== 'picked') {
    return (
      <Sheet title="Add a photo" onClose={onClose}>
        <PhotoOriginList status={result.status} onResult={setResult} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Your plate"
      hasUnsavedChanges
      onClose={onClose}
      footer={
        <FormSubmit
          control={control}
          label={canEstimateNow ? 'Estimate this plate' : 'Save photo'}

          onPress={handleSubmit(({ note }) => logPhoto(result.uri, note.trim()))}
        />
      }
    >
      <Photo source={{ uri: result.uri }} variant="full" />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Cooked in butter, ate half…"
        enterKeyHint="done"
        validate={(text) => validateLength(text, API_LIMITS.PhotoEntryCreate.note)}
      />
      <Button
        label="Use another photo"
        variant="text"
        onPress={() => setResult({ status: 'none' })}
      />
    </Sheet>
  );
}
