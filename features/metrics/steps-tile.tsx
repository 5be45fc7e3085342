import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { StatTile } from '@/components/stat-tile';
import { StepsSheet } from '@/features/metrics/steps-sheet';
import { useJournal } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';
import { useSession, useStatus } from '@/hooks/use-session';
import { getDay } from '@/store/journal';
import { formatNumber } from '@/utils/numbers';

export function StepsTile({ date }: { date: string }): ReactElement {
  const { pedometer } = useServices();
  const isCounting = useStatus(({ access }) => access.pedometer === 'granted');
  const syncedSteps = useJournal((journal) => getDay(journal, date).metrics.steps);
  const isImported = useJournal(
    (journal) => getDay(journal, date).metrics.stepsSource === 'health',
  );
  const liveSteps = useStore(
    useSession().stores.steps,
    ({ countsByDate }) => countsByDate[date] ?? 0,
  );
  const [isOpen, setIsOpen] = useState(false);
  const steps = isImported ? syncedSteps : Math.max(syncedSteps, liveSteps);
  const deviceLabel = isCounting && !pedometer.countSteps ? 'Steps while app is open' : 'Steps';
  return (
    <>
      <StatTile
        icon="footsteps"
        accent="amber"
        value={steps === 0 ? '–' : formatNumber(steps)}
        label={isImported ? 'Steps, from Health' : deviceLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StepsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
