import { radius, space, toneColors, type Tone } from '@vigie/tokens';
import { Fragment, type ReactNode } from 'react';
import { Divider, Inline, Stack } from './layout';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';

export type Line = readonly [label: string, value: string];

/** Groups of labelled amounts, and the figure that they lead to. */
export function Ledger({
  groups,
  total,
}: {
  groups: readonly (readonly Line[])[];
  total?: Line;
}): ReactNode {
  return (
    <Stack>
      {groups.map((lines, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {lines.map(([label, value]) => (
            <Inline key={label} accessible>
              <Text color="muted" grow>
                {label}
              </Text>
              <Text strong>{value}</Text>
            </Inline>
          ))}
        </Fragment>
      ))}
      {total && (
        <>
          <Divider />
          <Stack gap="none" accessible>
            <Text variant="callout" color="muted">
              {total[0]}
            </Text>
            <Text variant="figure" color="ok" maxFontSizeMultiplier={1.2}>
              {total[1]}
            </Text>
          </Stack>
        </>
      )}
    </Stack>
  );
}

/** A row of counts, each with its word. */
export function Tally({
  counts,
}: {
  counts: readonly { count: number; label: string; tone: Tone }[];
}): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Inline gap="s" align="stretch" wrap>
      {counts.map(({ count, label, tone }) => (
        <Stack key={tone} gap="none" align="center" accessible style={styles.tile}>
          <Text variant="title" style={{ color: toneColors(colors, tone).strong }}>
            {count}
          </Text>
          <Text variant="caption" color="muted" centered>
            {label}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 60,
    paddingVertical: space.s,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
