import type { OwnProfile } from '@vigie/api';
import { weekdayOf, weeklyStartsOn, type DayException, type LocalDay } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { OWN_PROFILE_KEY, useAccount, useCommand } from '../../data';
import { Button, Choice, ErrorNotice, Sheet, Toggles, useWords } from '../../ui';

const HOURS = Array.from({ length: 14 }, (_, index) => (7 + index) * 60);

interface Props {
  day: LocalDay;
  profile: OwnProfile;
  onClose: () => void;
}

export function DaySheet({ day, profile, onClose }: Props): ReactNode {
  const { t, format } = useWords();
  const { api, queryClient } = useAccount();
  const [exception, setException] = useState(profile.exceptions[day] ?? { off: false, extra: [] });
  const save = useCommand(async (changed: DayException) => {
    queryClient.setQueryData(OWN_PROFILE_KEY, {
      profile: await api.setDayException({ day, ...changed }),
    });
    onClose();
  });
  const usual = weeklyStartsOn(weekdayOf(day), profile.weeklySlots);
  const { off, extra } = exception;

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label={t('common.save')} busy={save.busy} onPress={() => save.run(exception)} />
    </>
  );
  return (
    <Sheet title={format.day(day, 'UTC')} onClose={onClose} footer={footer}>
      <Choice
        role="checkbox"
        label={t('agenda.takeOff')}
        checked={off}
        onPress={() => setException({ extra, off: !off })}
      />
      {!off && (
        <Toggles
          label={t('agenda.extra')}
          options={HOURS.filter((minute) => !usual.includes(minute))}
          labelOf={format.timeOfDay}
          value={extra}
          onChange={(changed) => setException({ off, extra: changed })}
        />
      )}
    </Sheet>
  );
}
