import { memo, type ReactElement, useEffect, useState } from 'react';

import { IconButton } from '@/components/icon-button';
import { PhotoSheet } from '@/features/photos/photo-sheet';
import { useServices } from '@/hooks/use-services';
import type { PickResult } from '@/services/device/photo-picker';

export const PhotoButton = memo(function PhotoButton({ date }: { date: string }): ReactElement {
  const { photoSource } = useServices();
  const [initialResult, setInitialResult] = useState<PickResult | null>(null);

  useEffect(() => {
    void photoSource.recoverPhoto().then((result) => {
      if (result.status === 'picked') setInitialResult(result);
    });
  }, [photoSource]);

  return (
    <>
      <IconButton
        icon="camera"
        label="Add a photo"
        variant="tinted"
        onPress={() => setInitialResult({ status: 'none' })}
      />
      {initialResult && (
        <PhotoSheet
          date={date}
          initialResult={initialResult}
          onClose={() => setInitialResult(null)}
        />
      )}
    </>
  );
});
