import type { ReactNode } from 'react';
import { Field } from './Field';
import { Stack } from './layout';
import { Row, Rows } from './Row';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import type { Icon } from './theme';
import { useWords } from './words';

interface Props<Option> extends TextFieldProps {
  icon: Icon;
  options: readonly Option[];
  describe: (option: Option) => { title: string; detail: string };
  picked: Option | null;
  onPick: (option: Option | null) => void;
}

/** Text that counts only once one of its suggestions is picked: nothing is guessed. */
export function PickField<Option>({
  icon,
  options,
  describe,
  picked,
  onPick,
  ...input
}: Props<Option>): ReactNode {
  const { t } = useWords();
  if (picked !== null) {
    const change = (
      <Text variant="callout" color="brand" strong>
        {t('request.changePlace')}
      </Text>
    );
    return (
      <Field label={input.label} hint={input.hint}>
        <Rows>
          <Row icon={icon} {...describe(picked)} onPress={() => onPick(null)} trailing={change} />
        </Rows>
      </Field>
    );
  }
  return (
    <Stack gap="s">
      <TextField autoCorrect={false} autoComplete="off" {...input} />
      {options.length > 0 && (
        <Rows>
          {options.map((option, index) => (
            <Row
              key={index}
              icon={icon}
              {...describe(option)}
              onPress={() => onPick(option)}
              trailing={false}
            />
          ))}
        </Rows>
      )}
    </Stack>
  );
}
