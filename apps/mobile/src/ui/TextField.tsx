import { radius, size, space, typeScale } from '@vigie/tokens';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Inline } from './layout';
import { Text } from './Text';
import { fontFamily, makeStyles, useColors } from './theme';
import { useWords } from './words';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** A unit, shown after what is typed. */
  suffix?: string;
  onBlur?: () => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, grow, suffix, secureTextEntry, onBlur, ...input } = props;
  const { t } = useWords();
  const colors = useColors();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const edge = error ? colors.defect : focused ? colors.brand : colors.outline;

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Inline
        gap="none"
        style={[styles.box, { borderColor: edge }, focused && { boxShadow: `0 0 0 1px ${edge}` }]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {suffix ? (
          <Text color="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </Inline>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { backgroundColor: colors.surface, borderRadius: radius.field, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 4,
    paddingHorizontal: space.m,
    fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    paddingTop: space.m,
    paddingBottom: space.m,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: space.m },
}));
