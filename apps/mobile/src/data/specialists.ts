import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OwnProfile, Specialist } from '@vigie/api';
import type { Point } from '@vigie/domain';
import { useAccount } from './device';
import { keptOffline } from './query-client';

export const OWN_PROFILE_KEY = ['own-profile'];

export function useSpecialist(
  specialistId: string,
  { lat, lng }: Point,
): UseQueryResult<Specialist> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['specialist', specialistId, lat, lng],
    queryFn: () => api.getSpecialist({ specialistId, lat, lng }),
  });
}

export function useOwnProfile(): UseQueryResult<{ profile: OwnProfile | null }> {
  const { api, user } = useAccount();
  return useQuery({
    ...keptOffline,
    queryKey: OWN_PROFILE_KEY,
    queryFn: () => api.getOwnProfile({}),
    enabled: user.role === 'specialist',
  });
}
