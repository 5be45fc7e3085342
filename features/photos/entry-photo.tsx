import { type ReactElement, useMemo } from 'react';

import { Photo, type PhotoVariant } from '@/features/photos/photo';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import type { JournalEntry } from '@/store/journal';

type Props = { entry: JournalEntry; variant: PhotoVariant };

/** An entry's photo: the phone's file while it is queued, and the server's copy afterwards. */
export function EntryPhoto({ entry: { id, localPhotoId }, variant }: Props): ReactElement {
  const { apiUrl, photoSource } = useServices();
  const { token } = useSession();
  const source = useMemo(
    () =>
      localPhotoId
        ? { uri: photoSource.getPhotoUri(localPhotoId) }
        : { uri: `${apiUrl}/entries/${id}/photo`, headers: { Authorization: `Bearer ${token}` } },
    [apiUrl, photoSource, token, id, localPhotoId],
  );
  return <Photo key={id} source={source} variant={variant} />;
}
