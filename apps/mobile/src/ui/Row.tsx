import { radius, size, space } from '@vigie/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Inline, Stack } from './layout';
import { Text } from './Text';
import { makeStyles, useColors, type Icon } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string | null;
  icon?: Icon;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  expanded?: boolean;
}

export function Row({ title, detail, icon: Glyph, trailing, onPress, expanded }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const content = (
    <Inline style={styles.row}>
      {Glyph && <Glyph size={22} color={onPress ? colors.brand : colors.muted} />}
      <Stack gap="none" grow>
        <Text strong>{title}</Text>
        {detail ? (
          <Text variant="callout" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.muted} />)}
    </Inline>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-expanded={expanded}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

/** A card of rows, with a line between each two. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: size.button, paddingVertical: space.m },
  rows: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
}));
