import { radius, size, space } from '@vigie/tokens';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from './announce';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Row } from './Row';
import { makeStyles } from './theme';
import { useWords } from './words';

const SHOWN_MS = 6000;

interface Props {
  title: string;
  text: string;
  onPress: () => void;
  /** Must keep its identity between renders, or the banner's time starts again. */
  onDismiss: () => void;
}

export function Banner({ title, text, onPress, onDismiss }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(`${title}. ${text}`);
  useEffect(() => {
    const timer = setTimeout(onDismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onDismiss]);

  return (
    <View style={[styles.holder, { top: top + space.s }]}>
      <Inline role="alert" style={styles.banner}>
        <View style={styles.message}>
          <Row icon={Bell} title={title} detail={text} onPress={onPress} trailing={false} />
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  holder: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: size.column,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 32px -8px ${colors.scrim}`,
  },
  message: { flex: 1 },
}));
