import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSpecialist, type CarRequest } from '../../data';
import { serverAddress } from '../../platform/server-address';
import {
  Avatar,
  AwaitingScreen,
  Badge,
  Button,
  Card,
  Divider,
  Inline,
  Screen,
  Section,
  Stack,
  Text,
  useWords,
} from '../../ui';
import { Offer } from './Offer';
import { Reputation } from './Reputation';
import { Reviews } from './Reviews';

type Props = StaticScreenProps<{ specialistId: string }> & { request: CarRequest };

export function SpecialistScreen({ route, request }: Props): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const query = useSpecialist(route.params.specialistId, request.place);
  const specialist = query.data;
  if (!specialist) return <AwaitingScreen title={t('specialists.profile')} request={query} />;

  const book = (
    <Button
      label={t('specialists.book')}
      onPress={() => navigation.navigate('ConfirmBooking', route.params)}
    />
  );
  return (
    <Screen title={t('specialists.profile')} footer={book}>
      <Card>
        <Inline gap="l">
          <Avatar
            name={specialist.name}
            uri={specialist.photoUrl && serverAddress + specialist.photoUrl}
            large
          />
          <Stack gap="xs" grow align="flex-start">
            <Text heading={2} variant="title">
              {specialist.name}
            </Text>
            <Reputation specialist={specialist} />
            {specialist.fictional && <Badge label={t('common.fictional')} />}
          </Stack>
        </Inline>
        <Text variant="callout" color="muted">
          {t('specialists.away', {
            commune: specialist.commune,
            distance: format.distance(specialist.distanceKm),
          })}
        </Text>
        <Divider />
        <Offer specialist={specialist} request={request} />
      </Card>
      <Section title={t('specialists.about')}>
        <Card>
          <Text>{specialist.bio}</Text>
          <Inline gap="s" wrap>
            {specialist.specialties.map((specialty) => (
              <Badge key={specialty} label={t(`specialists.specialty.${specialty}`)} />
            ))}
          </Inline>
        </Card>
      </Section>
      <Reviews specialist={specialist} />
    </Screen>
  );
}
