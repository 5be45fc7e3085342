import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { SwitchRow } from '@/components/switch-row';
import { sizes } from '@/constants/theme';
import { HealthAccessNote } from '@/features/health/health-access-note';
import { useHealthLink } from '@/features/health/use-health-link';

export function HealthLinkCard(): ReactElement {
  const link = useHealthLink();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="heart"
          accent="coral"
          iconSize={sizes.touchTarget}
          title="Connect Health"
          description="Reads workouts, sleep and steps. Never writes anything."
          isOn={link.isLinked}
          onChange={link.setLinked}
        />
      </ListGroup>
      <HealthAccessNote link={link} />
    </>
  );
}
