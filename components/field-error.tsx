import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}
