import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { MAX_TAB_FONT_SCALE, Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook, radius, shadows, sizes, spacing } from '../theme';
import { TabBarBackdrop } from './TabBarBackdrop';

export function createTabOptions(
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : icon}
        color={focused ? 'link' : 'textSecondary'}
      />
    ),
  };
}

/** Pass as the `tabBar` of a tab navigator. */
export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number]) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.anchor,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <TabBarBackdrop />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
            descriptors[route.key].options;
          const isFocused = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel ?? title}
              aria-selected={isFocused}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View>
                {tabBarIcon?.({ focused: isFocused, color: '', size: 0 })}
                {tabBarBadge ? <View style={styles.dot} /> : null}
              </View>
              <Text
                variant={isFocused ? 'metaStrong' : 'meta'}
                color={isFocused ? 'link' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: sizes.tabBar,
    marginHorizontal: 10,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  dot: {
    position: 'absolute',
    top: 0,
    right: -2,
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
