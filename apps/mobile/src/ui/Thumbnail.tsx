import { radius } from '@vigie/tokens';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  uri: string | null | undefined;
  label: string;
  onPress: () => unknown;
  /** A small mark in its corner. */
  mark?: ReactNode;
}

export function Thumbnail({ uri, label, onPress, mark }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.frame}>
      {uri ? (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={styles.picture} />
      ) : null}
      {mark ? <View style={styles.mark}>{mark}</View> : null}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: 64,
    height: 64,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  picture: { flex: 1 },
  mark: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radius.capsule,
    backgroundColor: colors.surface,
  },
}));
