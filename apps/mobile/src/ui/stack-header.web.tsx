import type {
  NativeStackHeaderProps,
  NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { size, space } from '@vigie/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Inline } from './layout';
import { useWords } from './words';

function Header({ navigation, options, back }: NativeStackHeaderProps): ReactNode {
  const { t } = useWords();
  const { headerTitle, headerRight } = options;
  return (
    <Inline style={styles.bar}>
      <View style={styles.side}>
        {back && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.title}>
        {typeof headerTitle === 'function' && headerTitle({ children: '' })}
      </View>
      <View style={styles.side}>{headerRight?.({})}</View>
    </Inline>
  );
}

/** The navigator's own bar looks like Android's in a browser. */
export const stackHeader: NativeStackNavigationOptions = {
  header: (props) => <Header {...props} />,
};

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
  },
  side: { width: size.target, height: size.target },
  title: { flex: 1 },
});
