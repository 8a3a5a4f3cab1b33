import type { SpecialistCard } from '@vigie/api';
import { exampleDeal, settle } from '@vigie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useNow, type CarRequest } from '../../data';
import { Badge, Inline, Stack, Text, useWords } from '../../ui';

/** The rate, in euros for this car too, and the next free slot. */
export function Offer({
  specialist,
  request,
}: {
  specialist: SpecialistCard;
  request: CarRequest;
}): ReactNode {
  const { t, format } = useWords();
  const now = useNow();
  const { rateBp, nextSlot } = specialist;
  const { timeZone } = request.place;
  const { feeCents, savingCents } = settle(exampleDeal(request.askingCents, rateBp));
  return (
    <Stack gap="none">
      <Inline gap="s" wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="callout" color="muted">
          <Text strong>{format.rate(rateBp)}</Text> {t('specialists.ofSaving')}
        </Text>
        {nextSlot ? (
          <Badge
            tone="brand"
            icon={Calendar}
            label={`${format.shortDay(nextSlot, timeZone, now)} ${format.time(nextSlot, timeZone)}`}
          />
        ) : (
          <Badge label={t('specialists.noSlot')} />
        )}
      </Inline>
      <Text variant="footnote" color="muted">
        {t('specialists.inEuros', {
          fee: format.money(feeCents),
          saving: format.money(savingCents),
        })}
      </Text>
    </Stack>
  );
}
