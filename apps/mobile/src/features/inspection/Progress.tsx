import { CHECK_CATEGORIES } from '@vigie/domain';
import { size } from '@vigie/tokens';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  dotted,
  GLYPHS,
  IconButton,
  Inline,
  ProgressRing,
  Text,
  Touchable,
  useColors,
  useOnline,
  useWords,
} from '../../ui';
import { useWorkbench } from './workbench';

export const SectionRings = observer(function SectionRings(): ReactNode {
  const { t } = useWords();
  const { inspection, cursor, write } = useWorkbench();
  return (
    <Inline gap="none">
      {CHECK_CATEGORIES.map((category) => {
        const points = inspection.checklist.filter((point) => point.category === category);
        const missing = inspection.missing.filter((point) => point.category === category);
        const done = points.length - missing.length;
        return (
          <Touchable
            key={category}
            aria-label={t('inspection.categoryProgress', {
              category: t(`inspection.categories.${category}`),
              done,
              total: points.length,
            })}
            onPress={() => write(() => cursor.goTo((missing[0] ?? points[0])?.code))}
            style={styles.ring}
          >
            <ProgressRing
              share={done / points.length}
              icon={GLYPHS[category]}
              current={points.some(({ code }) => code === cursor.code)}
            />
          </Touchable>
        );
      })}
    </Inline>
  );
});

export const SyncLine = observer(function SyncLine(): ReactNode {
  const { t } = useWords();
  const { muted } = useColors();
  const online = useOnline();
  const { inspection, cursor, write } = useWorkbench();
  const waiting = inspection.fieldwork.outbox.waiting(inspection.bookingId);
  const count = waiting.filter(({ kind }) => kind === 'answer').length;
  const photos = inspection.pictures.filter(({ pending }) => pending).length;
  const uploads = photos > 0 && t('inspection.uploading', { count: photos });

  const whenOnline =
    count > 0 ? t('inspection.sending', { count }) : !uploads && t('inspection.saved');
  const whenOffline = count > 0 ? t('inspection.kept', { count }) : t('inspection.offline');
  const Glyph = !online ? CloudOff : waiting.length > 0 ? CloudUpload : CloudCheck;
  return (
    <Inline gap="s" style={styles.line}>
      <Glyph size={16} color={muted} />
      <Text variant="footnote" color="muted" grow>
        {dotted(online ? whenOnline : whenOffline, uploads)}
      </Text>
      {inspection.canUndo && (
        <IconButton
          icon={Undo2}
          label={t('inspection.undo')}
          onPress={() => write(() => cursor.goTo(inspection.undo()))}
        />
      )}
    </Inline>
  );
});

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
  },
  line: { minHeight: size.target },
});
