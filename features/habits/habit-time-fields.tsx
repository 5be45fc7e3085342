import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { TimePicker } from '@/components/time-picker';
import { ReminderAccessNote } from '@/features/habits/reminder-access-note';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useJournal } from '@/hooks/use-journal';
import { formatTime } from '@/utils/date-formats';

export type HabitTiming = { time: string | null; reminder: boolean };

type Props = { timing: HabitTiming; onChange: (timing: HabitTiming) => void };

const DEFAULT_TIME = '08:00';

export function HabitTimeFields({ timing: { time, reminder }, onChange }: Props): ReactElement {
  const { requestAccess } = useDeviceAccess('notifier');
  const remindersEnabled = useJournal(({ account }) => account.remindersEnabled);
  const [pickedTime, setPickedTime] = useState<string | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickedTime(time ?? DEFAULT_TIME);
  }

  function saveTime(nextTime: string | null): void {
    onChange({ time: nextTime, reminder: reminder && nextTime !== null });
    setPickedTime(null);
  }

  function setReminder(isOn: boolean): void {
    onChange({ time, reminder: isOn });
    if (isOn) void requestAccess();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="time"
          accent="indigo"
          title="Time"
          value={time === null ? 'Any time' : formatTime(time)}
          onPress={openPicker}
        />
        <SwitchRow
          icon="notifications"
          accent="amber"
          title="Remind me"
          description={time === null ? 'Needs a time' : undefined}
          disabled={time === null}
          isOn={reminder}
          onChange={setReminder}
        />
      </ListGroup>
      {reminder &&
        (remindersEnabled ? (
          <ReminderAccessNote />
        ) : (
          <Banner
            icon="notifications-off-outline"
            message="Reminders are switched off in Settings."
          />
        ))}
      {pickedTime !== null && (
        <Sheet
          title="Time"
          onClose={() => setPickedTime(null)}
          footer={
            <>
              <Button label="Done" onPress={() => saveTime(pickedTime)} />
              <Button label="No set time" variant="mutedText" onPress={() => saveTime(null)} />
            </>
          }
        >
          <TimePicker time={pickedTime} onChange={setPickedTime} />
        </Sheet>
      )}
    </>
  );
}
