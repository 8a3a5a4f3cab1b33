import { useNavigation } from '@react-navigation/native';
import type { SpecialistCard } from '@vigie/api';
import type { ReactNode } from 'react';
import type { CarRequest } from '../../data';
import { serverAddress } from '../../platform/server-address';
import { Avatar, Card, Divider, Inline, Stack, Text, useWords } from '../../ui';
import { Offer } from './Offer';
import { Reputation } from './Reputation';

export function SpecialistTile({
  specialist,
  request,
}: {
  specialist: SpecialistCard;
  request: CarRequest;
}): ReactNode {
  const { format } = useWords();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Specialist', { specialistId: specialist.id })}>
      <Inline>
        <Avatar
          name={specialist.name}
          uri={specialist.photoUrl && serverAddress + specialist.photoUrl}
        />
        <Stack gap="none" grow>
          <Inline>
            <Text strong grow>
              {specialist.name}
            </Text>
            <Text strong>{format.distance(specialist.distanceKm)}</Text>
          </Inline>
          <Reputation specialist={specialist} />
        </Stack>
      </Inline>
      <Divider />
      <Offer specialist={specialist} request={request} />
    </Card>
  );
}
