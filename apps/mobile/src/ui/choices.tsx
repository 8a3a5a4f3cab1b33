import { radius, size, space } from '@vigie/tokens';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  checked: boolean;
  onPress: () => unknown;
  /** A radio is one of a group; a checkbox stands alone. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, checked, onPress, role = 'radio' }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.chipOn]}
    >
      <Text variant="callout" strong centered color={checked ? 'onSolid' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TogglesProps<Option> extends FieldProps {
  options: readonly Option[];
  labelOf: (option: Option) => string;
  value: readonly Option[];
  onChange: (value: Option[]) => void;
}

/** Any number of chips. What `value` holds beyond these options is left as it is. */
export function Toggles<Option extends string | number>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: TogglesProps<Option>): ReactNode {
  const toggled = (option: Option): Option[] =>
    value.includes(option) ? value.filter((other) => other !== option) : [...value, option];
  return (
    <Field {...field}>
      <Inline role="group" aria-label={field.label} gap="s" wrap>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={labelOf(option)}
            checked={value.includes(option)}
            onPress={() => onChange(toggled(option))}
          />
        ))}
      </Inline>
    </Field>
  );
}

const MARKS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck] } as const;

export function Choice(props: ChoiceProps & { detail?: string }): ReactNode {
  const { label, detail, checked, onPress, role = 'radio' } = props;
  const colors = useColors();
  const Mark = MARKS[role][checked ? 1 : 0];
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={useStyles().choice}>
      <Mark size={24} color={checked ? colors.brand : colors.outline} />
      <Stack gap="none" grow>
        <Text
          strong={detail !== undefined}
          variant={role === 'radio' || detail ? 'body' : 'callout'}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="callout" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function Segmented<Value extends string>(props: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label={props.label} gap="none" wrap style={styles.track}>
      {props.options.map((option) => {
        const checked = option === props.value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={checked}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => props.onChange(option)}
            style={[styles.segment, checked && styles.segmentOn]}
          >
            <Text variant="callout" strong centered color={checked ? 'ink' : 'muted'}>
              {props.labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.capsule,
    backgroundColor: colors.fill,
  },
  chipOn: { backgroundColor: colors.brand },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.button,
    paddingVertical: space.m,
  },
  track: { backgroundColor: colors.fill, borderRadius: radius.card, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.card,
  },
  segmentOn: { backgroundColor: colors.surface },
}));
