import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  Tabs,
} from 'expo-router/js-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import { createStyles, FONTS, SPACING } from '@/theme';

import { Icon, type LucideIcon } from '../Icon';
import { CountBadge } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TabDefinition {
  /** The route's file name. */
  name: string;
  title: string;
  icon: LucideIcon;
  count?: number;
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly TabDefinition[] }): ReactNode {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      style={styles.bar}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {tabs.map(({ name, title, icon, count = 0 }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'tertiary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.tabWithCount', { title, count }) : title}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { marginBottom: insets.bottom }]}
          >
            <View>
              <Icon isFixedSize icon={icon} size={22} color={color} />
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator({ tabs }: { tabs: readonly TabDefinition[] }): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar tabs={tabs} {...tabBarProps} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: 10, paddingBottom: 6 },
  count: { position: 'absolute', top: -6, left: 14, width: 40, alignItems: 'flex-start' },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0.3, textTransform: 'uppercase' },
  selectedLabel: { fontFamily: FONTS.bodyMedium },
}));
