import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The phone keeps its own bar and back gesture. */
export const stackHeader: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};
