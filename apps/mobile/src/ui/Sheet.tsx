import { radius, size, space } from '@vigie/tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { Inline, Stack } from './layout';
import { ErrorNotice } from './Notice';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useWords } from './words';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Stack style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, space.gutter) }]}>
          <Inline style={styles.gutters}>
            <Text heading={2} variant="title" grow>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} on="surface" />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.gutters, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="s" style={styles.gutters}>
              {footer}
            </Stack>
          )}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<Props, 'footer'> {
  text: string;
  action: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  command?: { busy: boolean; error: Error | null };
}

export function ConfirmSheet(props: ConfirmProps): ReactNode {
  const { text, action, onConfirm, destructive, command, children, ...sheet } = props;
  const footer = (
    <>
      <ErrorNotice error={command?.error ?? null} />
      <Button
        label={action}
        kind={destructive ? 'destructive' : 'primary'}
        busy={command?.busy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text color="muted">{text}</Text>
      {children}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    paddingTop: space.l,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  gutters: { paddingHorizontal: space.gutter },
  content: { gap: space.l, paddingBottom: space.xs },
}));
