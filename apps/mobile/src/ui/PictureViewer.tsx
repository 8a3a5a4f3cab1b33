import { size, space } from '@vigie/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { FlatList, Image, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useWords } from './words';

const ZOOM = 2.5;

interface Slide {
  id: string;
  uri: string | null | undefined;
  caption: string;
}

type Frame = { width: number; height: number };

interface Props<Item> {
  pictures: readonly Item[];
  firstId: string;
  onClose: () => void;
  /** What can be done with the picture that is showing. */
  actions?: (picture: Item) => ReactNode;
}

/** Full screen. Swiping and pinching each have a button too. */
export function PictureViewer<Item extends Slide>({
  pictures,
  firstId,
  onClose,
  actions,
}: Props<Item>): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pager = useRef<FlatList<Item>>(null);
  const [frame, setFrame] = useState<Frame | null>(null);
  const [index, setIndex] = useState(
    Math.max(
      0,
      pictures.findIndex(({ id }) => id === firstId),
    ),
  );
  const [zoomed, setZoomed] = useState(false);
  const picture = pictures[index];

  const step = (by: number): void => {
    const next = (index + by + pictures.length) % pictures.length;
    setZoomed(false);
    setIndex(next);
    pager.current?.scrollToIndex({ index: next, animated: false });
  };
  const title = t('common.picture', {
    index: index + 1,
    total: pictures.length,
    caption: picture?.caption ?? '',
  });

  return (
    <Modal animationType="fade" aria-label={title} onRequestClose={onClose}>
      <Stack
        grow
        style={[
          styles.viewer,
          { paddingTop: insets.top + space.s, paddingBottom: Math.max(insets.bottom, space.l) },
        ]}
      >
        <Inline style={styles.bar}>
          <Text variant="callout" strong grow aria-live="polite">
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Inline>
        <View
          style={styles.stage}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
        >
          {frame && picture && zoomed && <Zoomed picture={picture} frame={frame} />}
          {frame && !zoomed && (
            <FlatList
              ref={pager}
              key={frame.width}
              horizontal
              pagingEnabled
              tabIndex={0}
              windowSize={3}
              initialNumToRender={1}
              showsHorizontalScrollIndicator={false}
              data={pictures}
              initialScrollIndex={index}
              getItemLayout={(_, at) => ({
                index: at,
                length: frame.width,
                offset: at * frame.width,
              })}
              onScroll={({ nativeEvent }) => {
                const at = Math.round(nativeEvent.contentOffset.x / frame.width);
                if (pictures[at]) setIndex(at);
              }}
              renderItem={({ item }) => (
                <ScrollView maximumZoomScale={4} style={frame}>
                  <Picture picture={item} frame={frame} />
                </ScrollView>
              )}
            />
          )}
        </View>
        <Inline style={[styles.bar, styles.controls]}>
          {pictures.length > 1 && (
            <IconButton icon={ChevronLeft} label={t('common.previous')} onPress={() => step(-1)} />
          )}
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={t(zoomed ? 'common.zoomOut' : 'common.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          {pictures.length > 1 && (
            <IconButton icon={ChevronRight} label={t('common.next')} onPress={() => step(1)} />
          )}
        </Inline>
        {picture && actions && <Stack style={styles.bar}>{actions(picture)}</Stack>}
      </Stack>
    </Modal>
  );
}

function Picture({
  picture: { uri, caption },
  frame,
}: {
  picture: Slide;
  frame: Frame;
}): ReactNode {
  return (
    <Image
      source={uri ? { uri } : undefined}
      aria-label={caption}
      resizeMode="contain"
      accessibilityIgnoresInvertColors
      style={frame}
    />
  );
}

/** Larger than its frame, starting in the middle, and free to be dragged both ways. */
function Zoomed({ picture, frame }: { picture: Slide; frame: Frame }): ReactNode {
  const down = useRef<ComponentRef<typeof ScrollView>>(null);
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const margin = (ZOOM - 1) / 2;
  return (
    <ScrollView
      ref={down}
      tabIndex={0}
      onContentSizeChange={() =>
        down.current?.scrollTo({ y: frame.height * margin, animated: false })
      }
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        onContentSizeChange={() =>
          across.current?.scrollTo({ x: frame.width * margin, animated: false })
        }
      >
        <Picture
          picture={picture}
          frame={{ width: frame.width * ZOOM, height: frame.height * ZOOM }}
        />
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { backgroundColor: colors.canvas },
  bar: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  controls: { justifyContent: 'center' },
  stage: { flex: 1 },
}));
