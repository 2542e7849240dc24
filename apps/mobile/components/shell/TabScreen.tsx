import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme.ts';
import { Icon, PageTitle, Screen, Touchable } from '../ui/index.ts';
import type { PageProps } from '../ui/Page.tsx';
import { ConnectivityNotice } from './ConnectivityNotice.tsx';

/** The height of the tab bar above the bottom inset. */
export const TAB_BAR_HEIGHT = 56;

function SettingsButton(): ReactNode {
  return (
    <Touchable
      aria-label="Settings"
      onPress={() => router.navigate('/settings')}
      style={styles.avatar}
    >
      <Icon name="person" />
      <View style={styles.badge}>
        <Icon name="settings-sharp" size={12} color={colors.mutedText} />
      </View>
    </Touchable>
  );
}

interface TabScreenProps extends Pick<PageProps, 'footer' | 'onRefresh' | 'children'> {
  overline: string;
  title: string;
}

export function TabScreen({ overline, title, children, ...props }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...props} tabBarHeight={TAB_BAR_HEIGHT + insets.bottom}>
      <ConnectivityNotice />
      <PageTitle overline={overline} title={title} trailing={<SettingsButton />} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
});
