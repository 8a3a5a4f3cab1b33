import type { Picture } from '@vigie/api';
import type { Pictured } from '@vigie/domain';
import type { ReportLine } from '@vigie/i18n/checklist';
import { space } from '@vigie/tokens';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { serverAddress } from '../../platform/server-address';
import { Inline, PictureViewer, Thumbnail, useWords } from '../../ui';

type Slide = Picture & { uri: string; caption: string };

const GalleryContext = createContext<{ slides: readonly Slide[]; open: (id: string) => void }>({
  slides: [],
  open: () => undefined,
});

interface Props {
  pictures: readonly Picture[];
  lines: readonly ReportLine[];
  children: ReactNode;
}

/** Any thumbnail inside opens on all of the report's pictures, in the checklist's order. */
export function Gallery({ pictures, lines, children }: Props): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const slides = lines.flatMap(({ code, label }) =>
    pictures
      .filter((picture) => picture.code === code)
      .map((picture) => ({ ...picture, uri: serverAddress + picture.url, caption: label })),
  );
  return (
    <GalleryContext value={{ slides, open: setOpenId }}>
      {children}
      {openId !== null && (
        <PictureViewer pictures={slides} firstId={openId} onClose={() => setOpenId(null)} />
      )}
    </GalleryContext>
  );
}

export function PictureStrip({ code, kind }: Pictured): ReactNode {
  const { t } = useWords();
  const { slides, open } = useContext(GalleryContext);
  const shown = slides.filter((slide) => slide.code === code && slide.kind === kind);
  if (shown.length === 0) return null;
  return (
    <Inline gap="s" wrap style={{ marginTop: space.s }}>
      {shown.map(({ id, thumbnailUrl, caption }, at) => (
        <Thumbnail
          key={id}
          uri={serverAddress + thumbnailUrl}
          label={t('common.picture', { index: at + 1, total: shown.length, caption })}
          onPress={() => open(id)}
        />
      ))}
    </Inline>
  );
}
