import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Booking, Claim } from '@vigie/api';
import { checklistFor } from '@vigie/domain';
import { checklistWording } from '@vigie/i18n/checklist';
import { useAccount } from '../../data';
import { useWords } from '../../ui';

/** Under the booking's own key, so that news of the booking fetches its claims again. */
export const claimsKey = (bookingId: string): string[] => ['booking', bookingId, 'claims'];

export function useClaims(bookingId: string): UseQueryResult<{ claims: Claim[] }> {
  const { api } = useAccount();
  return useQuery({ queryKey: claimsKey(bookingId), queryFn: () => api.listClaims({ bookingId }) });
}

export interface NamedPoint {
  code: string;
  title: string;
  detail: string;
}

export function usePoints({ checklistVersion, vehicle }: Booking): NamedPoint[] {
  const { t, language } = useWords();
  const wording = checklistWording(language, vehicle);
  return checklistFor(checklistVersion, vehicle).map((point) => ({
    code: point.code,
    title: wording.checkpoint(point).label,
    detail: t(`inspection.categories.${point.category}`),
  }));
}
