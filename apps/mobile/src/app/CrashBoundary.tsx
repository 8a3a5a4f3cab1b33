import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen, useWords } from '../ui';

/** A screen that throws leaves the others, and the way back, in working order. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Screen title="Vigie" footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState icon={CircleAlert} title={t('common.crashed')} text={t('common.crashedText')} />
    </Screen>
  );
}
