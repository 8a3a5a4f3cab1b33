import { HeaderHeightContext } from '@react-navigation/elements';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { size, space } from '@vigie/tokens';
import { useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from './layout';
import { useHeader, type HeaderProps } from './ScreenHeader';
import { Awaiting, type Request } from './states';
import { Text } from './Text';
import { makeStyles } from './theme';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays above what scrolls. */
  pinned?: ReactNode;
  /** The main action, within reach of the thumb. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** The children are a list that scrolls by itself. */
  list?: boolean;
}

export function Screen({ children, pinned, footer, onRefresh, list, ...header }: Props): ReactNode {
  useHeader(header);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const inTabs = useContext(TabBarLayoutContext) !== undefined;
  const bottom = Math.max(inTabs ? 0 : insets.bottom, space.l);
  const [refreshing, setRefreshing] = useState(false);

  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const title = header.large && (
    <Stack gap="none" style={headerHeight === 0 && styles.titleAtTop}>
      <Text heading={1} variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {header.title}
      </Text>
      {header.subtitle !== undefined && (
        <Text variant="callout" color="muted">
          {header.subtitle}
        </Text>
      )}
    </Stack>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, headerHeight === 0 && { paddingTop: insets.top }]}
    >
      {list ? (
        <>
          <Stack style={[styles.column, styles.pinned]}>
            {title}
            {pinned}
          </Stack>
          <View style={styles.list}>{children}</View>
        </>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
          }
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: footer ? space.l : bottom },
          ]}
        >
          {title}
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={!inTabs && styles.footerEdge}>
          <Stack gap="s" style={[styles.column, { paddingTop: space.m, paddingBottom: bottom }]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export function AwaitingScreen({ title, request }: { title: string; request: Request }): ReactNode {
  return (
    <Screen title={title}>
      <Awaiting request={request} />
    </Screen>
  );
}

/** For the content of a list inside a `Screen`. */
export const listContent = { paddingHorizontal: space.gutter, paddingBottom: space.xl };

export function ListGap(): ReactNode {
  return <View style={{ height: space.m }} />;
}

const centredColumn = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { ...centredColumn, paddingHorizontal: space.gutter },
  content: { flexGrow: 1, gap: space.l, paddingTop: space.xs },
  pinned: { paddingBottom: space.m },
  list: { ...centredColumn, flex: 1 },
  titleAtTop: { paddingTop: space.xl },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.fill },
}));
