import type { ReactNode } from 'react';
import { useAnnouncement } from './announce';
import { Stack } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="callout" strong>
        {label}
      </Text>
      {children}
      {(error ?? hint) ? (
        <Text
          variant="footnote"
          color={error ? 'defect' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </Stack>
  );
}
