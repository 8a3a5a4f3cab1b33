import { addDays, DAY_MINUTES } from '@vigie/domain';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, Toggles, useWords } from '../../ui';
import type { StepProps } from './application-form';

const USUAL_STARTS = [8, 10, 14, 16, 18].map((hour) => hour * 60);
const A_MONDAY = '2024-01-01';

export function WeekStep({ control }: StepProps): ReactNode {
  const { format } = useWords();
  const { field } = useController({ control, name: 'weeklySlots' });
  // Hours that were already in use stay on offer, even once they are unticked.
  const [starts] = useState(() =>
    [...new Set([...USUAL_STARTS, ...field.value.map((minute) => minute % DAY_MINUTES)])].sort(
      (a, b) => a - b,
    ),
  );

  return (
    <Card>
      {Array.from({ length: 7 }, (_, weekday) => (
        <Toggles
          key={weekday}
          label={format.weekday(addDays(A_MONDAY, weekday), 'UTC')}
          options={starts.map((minute) => weekday * DAY_MINUTES + minute)}
          labelOf={format.timeOfDay}
          value={field.value}
          onChange={field.onChange}
        />
      ))}
    </Card>
  );
}
