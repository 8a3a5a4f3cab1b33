import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef } from 'react';
import { IconButton } from './Button';
import { Stack } from './layout';
import { Text } from './Text';
import type { Icon } from './theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The title is set large, above the content, and not in the bar. */
  large?: boolean;
  action?: { icon: Icon; label: string; onPress: () => unknown; selected?: boolean };
}

/** Hands a screen's title and action to the navigator's bar. */
export function useHeader({ title, subtitle, large, action }: HeaderProps): void {
  const navigation = useNavigation();
  const { icon, label, selected } = action ?? {};
  const onPress = useRef(action?.onPress);
  onPress.current = action?.onPress;

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerTitle: () => (
        <Stack gap="none" align="center">
          {!large && (
            <Text heading={1} strong numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          )}
          {!large && subtitle !== undefined && (
            <Text
              variant="caption"
              color="muted"
              strong
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {subtitle}
            </Text>
          )}
        </Stack>
      ),
      headerRight:
        icon && label
          ? () => (
              <IconButton
                icon={icon}
                label={label}
                selected={selected}
                onPress={() => onPress.current?.()}
              />
            )
          : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, subtitle, large, icon, label, selected]);
}
