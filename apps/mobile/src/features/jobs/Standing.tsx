import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { OWN_PROFILE_KEY, useAccount, useCommand, useOwnProfile, useService } from '../../data';
import { Button, Card, ErrorNotice, Stack, Text, useWords } from '../../ui';

/** Why buyers cannot see this specialist, and what happens next. Nothing when they can. */
export function Standing(): ReactNode {
  const { t } = useWords();
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();
  const isTrial = useService()?.trial;
  const profile = useOwnProfile().data?.profile;
  const approve = useCommand(async () =>
    queryClient.setQueryData(OWN_PROFILE_KEY, { profile: await api.approveOwnProfile({}) }),
  );
  if (profile === undefined || (profile?.status === 'approved' && profile.available)) return null;

  const standing = profile?.status === 'approved' ? 'paused' : (profile?.status ?? 'none');
  return (
    <Card tone="brand">
      <Stack gap="xs">
        <Text heading={2} variant="title">
          {t(`jobs.standing.${standing}.title`)}
        </Text>
        <Text variant="callout">{t(`jobs.standing.${standing}.text`)}</Text>
      </Stack>
      <ErrorNotice error={approve.error} />
      {(standing === 'none' || standing === 'rejected') && (
        <Button label={t('jobs.apply')} onPress={() => navigation.navigate('Apply')} />
      )}
      {standing === 'pending_review' && isTrial && (
        <Button
          kind="text"
          icon={FlaskConical}
          label={t('jobs.approveDemo')}
          busy={approve.busy}
          onPress={() => approve.run(null)}
        />
      )}
    </Card>
  );
}
