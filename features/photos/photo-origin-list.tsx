import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { sizes } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import type { PickResult } from '@/services/device/photo-picker';

type Props = { status: PickResult['status']; onResult: (result: PickResult) => void };

export function PhotoOriginList({ status, onResult }: Props): ReactElement {
  const { photoSource, openSystemSettings } = useServices();
  return (
    <>
      {status === 'denied' && (
        <Banner
          icon="camera-outline"
          message="To take a photo, allow Camera for Dayleaf in your phone's Settings. You can also choose one from your library."
          action={{ label: 'Settings', onPress: openSystemSettings }}
        />
      )}
      {status === 'unreadable' && (
        <Banner
          accent="amber"
          icon="image-outline"
          message="That file isn't a photo that Dayleaf can read. Try another one."
        />
      )}
      <ListGroup>
        <ListRow
          icon="camera"
          iconSize={sizes.touchTarget}
          title="Take a photo"
          description="Get the whole plate in view"
          onPress={() => photoSource.pickPhoto('camera').then(onResult)}
        />
        <ListRow
          icon="images"
          accent="amber"
          iconSize={sizes.touchTarget}
          title="Choose from library"
          description="A photo you took earlier"
          onPress={() => photoSource.pickPhoto('library').then(onResult)}
        />
      </ListGroup>
    </>
  );
}
