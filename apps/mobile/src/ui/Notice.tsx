import { errorMessage } from '@vigie/i18n';
import { radius, space, toneColors, type Tone } from '@vigie/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from './announce';
import { Inline } from './layout';
import { Text } from './Text';
import { useColors, type Icon } from './theme';
import { useWords } from './words';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
}

export function Notice({ text, tone = 'neutral', icon: Glyph }: Props): ReactNode {
  const { strong, soft } = toneColors(useColors(), tone);
  const urgent = tone === 'defect' || tone === 'warning';
  useAnnouncement(urgent ? text : null);
  return (
    <Inline role={urgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor: soft }]}>
      {Glyph && <Glyph size={20} color={strong} />}
      <Text variant="callout" grow style={{ color: strong }}>
        {text}
      </Text>
    </Inline>
  );
}

/** What went wrong and what to do; nothing when there is no error. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t, format } = useWords();
  return error && <Notice tone="defect" icon={CircleAlert} text={errorMessage(t, format, error)} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field, paddingHorizontal: space.m, paddingVertical: 10 },
});
