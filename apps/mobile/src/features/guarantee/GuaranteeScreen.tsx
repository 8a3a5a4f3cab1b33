import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ApiError } from '@vigie/api';
import { claimRefusal } from '@vigie/domain';
import { errorMessage } from '@vigie/i18n';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { carName, useAccount, useBooking, useCommand, useDraft, useNow } from '../../data';
import { AwaitingScreen, Button, Notice, Row, Rows, Screen, useWords, WriteSheet } from '../../ui';
import { ClaimCard } from './ClaimCard';
import { claimsKey, useClaims } from './use-claims';

export const GuaranteeScreen = observer(function GuaranteeScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { bookingId } = route.params;
  const { t, format } = useWords();
  const { user } = useAccount();
  const navigation = useNavigation();
  const now = useNow();
  const { booking, query } = useBooking(bookingId);
  const claimsQuery = useClaims(bookingId);
  const claims = claimsQuery.data?.claims;
  if (!booking || !claims)
    return <AwaitingScreen title={t('guarantee.title')} request={booking ? claimsQuery : query} />;

  const until = booking.guaranteeUntil === null ? null : new Date(booking.guaranteeUntil);
  const end = until && { date: format.date(until), time: format.time(until) };
  const refused = claimRefusal(until, claims, now);
  const why =
    refused === 'guarantee_over' && end
      ? t('guarantee.over', end)
      : refused && errorMessage(t, format, new ApiError(refused));

  const forBuyer = (
    <>
      {why && <Notice text={why} />}
      <Button
        label={t('guarantee.claim')}
        disabled={refused !== null}
        onPress={() => navigation.navigate('Claim', { bookingId })}
      />
    </>
  );
  const forSpecialist = claims.some(({ status }) => status === 'open') && (
    <Reply bookingId={bookingId} />
  );
  return (
    <Screen
      title={t('guarantee.title')}
      subtitle={carName(booking)}
      footer={user.role === 'buyer' ? forBuyer : forSpecialist}
    >
      <Rows>
        <Row
          icon={ShieldCheck}
          title={end ? t('guarantee.until', end) : t('request.confirm.guarantee')}
          detail={t('request.confirm.guaranteeTerms')}
        />
      </Rows>
      {claims.map((claim) => (
        <ClaimCard key={claim.id} claim={claim} booking={booking} />
      ))}
    </Screen>
  );
});

function Reply({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useWords();
  const { api, queryClient } = useAccount();
  const [open, setOpen] = useState(false);
  const draft = useDraft(`claim-reply/${bookingId}`, { text: '' });
  const command = useCommand(async (reply: string, options) =>
    queryClient.setQueryData(
      claimsKey(bookingId),
      await api.replyToClaim({ bookingId, reply }, options),
    ),
  );
  const words = {
    title: t('guarantee.reply.title'),
    text: t('guarantee.reply.text'),
    label: t('guarantee.reply.label'),
    confirm: t('guarantee.reply.confirm'),
  };
  return (
    <>
      <Button label={t('guarantee.reply.action')} onPress={() => setOpen(true)} />
      {open && (
        <WriteSheet words={words} draft={draft} command={command} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
