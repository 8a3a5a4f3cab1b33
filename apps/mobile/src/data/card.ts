import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Card } from '@vigie/api';
import { useAccount } from './device';

export const CARD_KEY = ['card'];

export function useCard(): UseQueryResult<{ card: Card | null }> {
  const { api, user } = useAccount();
  return useQuery({
    queryKey: CARD_KEY,
    queryFn: () => api.getCard({}),
    enabled: user.role === 'buyer',
  });
}
