import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts } from '../../theme.ts';
import { Icon } from '../ui/index.ts';
import { TabButton } from './TabButton.tsx';
import { TAB_BAR_HEIGHT } from './TabScreen.tsx';

const TABS = [
  { routeName: 'index', title: 'Workout', icon: 'barbell' },
  { routeName: 'assess', title: 'Assess', icon: 'speedometer' },
  { routeName: 'nutrition', title: 'Nutrition', icon: 'restaurant' },
  { routeName: 'social', title: 'Social', icon: 'people' },
] as const;

export function AppTabs(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        // The bar has a fixed height.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.orange,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ routeName, title, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title,
            tabBarIcon: ({ focused }) =>
              focused ? (
                <Icon name={icon} size={22} color={colors.orange} />
              ) : (
                <Icon name={`${icon}-outline`} size={22} color={colors.mutedText} />
              ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, fontWeight: 'normal' },
});
