import { useQuery } from '@tanstack/react-query';
import type { Service } from '@vigie/api';
import { MINUTE_MS } from '@vigie/domain';
import { useEffect, useMemo, useState } from 'react';
import { keptOffline } from './query-client';
import { publicApi } from './tokens';

export function useService(): (Service & { aheadMs: number }) | undefined {
  return useQuery({
    ...keptOffline,
    queryKey: ['service'],
    staleTime: MINUTE_MS,
    queryFn: async () => {
      const service = await publicApi.getService({});
      return { ...service, aheadMs: Date.parse(service.now) - Date.now() };
    },
  }).data;
}

/** The server's time, since deadlines follow it whatever this device's clock says. */
export function useNow(): Date {
  const aheadMs = useService()?.aheadMs ?? 0;
  const [tick, setTick] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => new Date(tick + aheadMs), [tick, aheadMs]);
}
