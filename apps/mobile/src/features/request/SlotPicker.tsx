import type { Place, Slot } from '@vigie/api';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card, Chip, Field, Inline, Notice, useWords } from '../../ui';

interface Props {
  slots: readonly Slot[];
  place: Place;
  chosen: string | undefined;
  onChoose: (start: string | undefined) => void;
  error: string | undefined;
}

/** Days and hours are those of the car, wherever the buyer is. */
export function SlotPicker({ slots, place, chosen, onChoose, error }: Props): ReactNode {
  const { t, format } = useWords();
  const [pickedDay, setPickedDay] = useState('');
  const days = useMemo(() => {
    const byDay = new Map<string, string[]>();
    for (const { start } of slots) {
      const day = format.day(start, place.timeZone);
      byDay.set(day, [...(byDay.get(day) ?? []), start]);
    }
    return byDay;
  }, [slots, place.timeZone, format]);

  const [firstDay = ''] = days.keys();
  const shownDay = days.has(pickedDay) ? pickedDay : firstDay;
  const starts = days.get(shownDay);
  if (!starts?.[0]) return <Notice text={t('request.confirm.noSlots')} />;
  const zone = format.zoneNote(starts[0], place);

  return (
    <Card>
      <Field label={t('request.confirm.day')}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Inline role="radiogroup" aria-label={t('request.confirm.day')} gap="s">
            {[...days.keys()].map((day) => (
              <Chip
                key={day}
                label={day}
                checked={day === shownDay}
                onPress={() => {
                  setPickedDay(day);
                  if (day !== shownDay) onChoose(undefined);
                }}
              />
            ))}
          </Inline>
        </ScrollView>
      </Field>
      <Field
        label={zone ? t('request.confirm.timeIn', { zone }) : t('request.confirm.time')}
        error={error}
      >
        <Inline role="radiogroup" aria-label={t('request.confirm.time')} gap="s" wrap>
          {starts.map((start) => (
            <Chip
              key={start}
              label={format.time(start, place.timeZone)}
              checked={start === chosen}
              onPress={() => onChoose(start)}
            />
          ))}
        </Inline>
      </Field>
    </Card>
  );
}
