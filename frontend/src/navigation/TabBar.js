import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { CountBadge } from '../components/ui/CountBadge';
import { colors, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../theme';

/**
 * Each tab screen sets the options `title` and `tabBarIconName`, and may set a count as
 * `tabBarBadge`, styled by `tabBarBadgeStyle`.
 *
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function Tab({ options, isSelected, onPress }) {
  const { t } = useTranslation();
  const { title, tabBarIconName, tabBarBadge: count, tabBarBadgeStyle } = options;
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('common.tabWithBadge', { title, count }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon name={tabBarIconName} size={sizes.iconLarge} color={color} />
      <CountBadge count={count} style={[styles.badge, tabBarBadgeStyle]} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    top: spacing.xxs,
    left: '50%',
    right: 'auto',
    marginLeft: spacing.xs,
    borderWidth: sizes.borderSelected,
    borderColor: colors.surface,
  },
  indicator: {
    position: 'absolute',
    top: -sizes.border,
    width: sizes.tabIndicatorWidth,
    height: sizes.tabIndicatorHeight,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
