import { errorMessage } from '@vigie/i18n';
import { radius, space } from '@vigie/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Stack } from './layout';
import { Text } from './Text';
import { makeStyles, useColors, type Icon } from './theme';
import { useWords } from './words';

interface EmptyProps {
  title: string;
  text?: string;
  icon?: Icon;
  picture?: ReactNode;
  children?: ReactNode;
}

export function EmptyState({ title, text, icon: Glyph, picture, children }: EmptyProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Stack align="center" style={styles.empty}>
      {picture}
      {Glyph && (
        <View style={styles.disc}>
          <Glyph size={32} color={colors.brand} />
        </View>
      )}
      <Text heading={2} variant="title" centered>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="muted" centered>
          {text}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export interface Request {
  error: Error | null;
  /** Waiting for a connection. */
  isPaused: boolean;
  refetch: () => unknown;
}

/** What stands in for data that has not come: because it is loading, offline, or has failed. */
export function Awaiting({ request }: { request: Request }): ReactNode {
  const { t, format } = useWords();
  const styles = useStyles();
  if (request.isPaused) {
    return (
      <EmptyState icon={CloudOff} title={t('common.offline')} text={t('common.loadsWhenOnline')} />
    );
  }
  if (request.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('common.notLoaded')}
        text={errorMessage(t, format, request.error)}
      >
        <Button kind="text" label={t('common.retry')} onPress={() => request.refetch()} />
      </EmptyState>
    );
  }
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {[1, 0.6, 0.3].map((opacity) => (
        <View key={opacity} style={[styles.skeleton, { opacity }]} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.m,
  },
  disc: { padding: space.gutter, borderRadius: radius.capsule, backgroundColor: colors.brandSoft },
  skeleton: { height: 120, borderRadius: radius.card, backgroundColor: colors.fill },
}));
