import { onlineManager } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Notice } from './Notice';
import { useWords } from './words';

const watchOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
}

export function OfflineNotice(): ReactNode {
  const { t } = useWords();
  return !useOnline() && <Notice icon={CloudOff} text={t('common.offline')} />;
}
