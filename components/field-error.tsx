import type { ReactElement } from 'react';

import { Text } from '@/components/text';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" color="danger">
      {message}
    </Text>
  );
}
