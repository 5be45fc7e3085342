import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { ReminderAccessNote } from '@/features/habits/reminder-access-note';
import { useHasReminders } from '@/features/habits/use-has-reminders';
import { HealthAccessNote } from '@/features/health/health-access-note';
import { useHealthLink } from '@/features/health/use-health-link';
import { UnitsControl } from '@/features/settings/units-control';
import { WaterTapCard } from '@/features/settings/water-tap-card';
import { useAccount } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import type { AccountChanges } from '@/store/mutations';
import { formatMeasure } from '@/utils/units';

export function PreferenceList(): ReactElement {
  const { sync } = useSession();
  const { units, waterTapMl, remindersEnabled, hideCalories } = useAccount();
  const hasReminders = useHasReminders();
  const healthLink = useHealthLink();
  const [openSheet, setOpenSheet] = useState<'units' | 'water' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const updateAccount = (changes: AccountChanges): void =>
    sync.enqueue({ type: 'updateAccount', changes });
  const doneButton = <Button label="Done" onPress={closeSheet} />;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="speedometer"
          title="Units"
          value={units === 'metric' ? 'Metric' : 'Imperial'}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          icon="water"
          accent="blue"
          title="Water per tap"
          value={formatMeasure(waterTapMl, 'volume', units)}
          onPress={() => setOpenSheet('water')}
        />
        <SwitchRow
          icon="heart"
          accent="coral"
          title="Health"
          isOn={healthLink.isLinked}
          onChange={healthLink.setLinked}
        />
        <SwitchRow
          icon="notifications"
          accent="amber"
          title="Reminders"
          isOn={remindersEnabled}
          onChange={(isOn) => updateAccount({ remindersEnabled: isOn })}
        />
        <SwitchRow
          icon="eye-off"
          accent="indigo"
          title="Hide calories"
          description={hideCalories ? 'Earlier readings and replies keep theirs' : undefined}
          isOn={hideCalories}
          onChange={(isOn) => updateAccount({ hideCalories: isOn })}
        />
      </ListGroup>
      <HealthAccessNote link={healthLink} />
      {hasReminders && <ReminderAccessNote />}
      {openSheet === 'units' && (
        <Sheet title="Units" footer={doneButton} onClose={closeSheet}>
          <UnitsControl units={units} onChange={(value) => updateAccount({ units: value })} />
          <Text color="textMuted" centered>
            {units === 'metric'
              ? 'Kilometres, kilograms and millilitres'
              : 'Miles, pounds and fluid ounces'}
          </Text>
        </Sheet>
      )}
      {openSheet === 'water' && (
        <Sheet title="Water per tap" footer={doneButton} onClose={closeSheet}>
          <WaterTapCard
            waterTapMl={waterTapMl}
            units={units}
            onChange={(value) => updateAccount({ waterTapMl: value })}
          />
        </Sheet>
      )}
    </>
  );
}
