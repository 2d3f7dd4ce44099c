import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppMark } from '@/components/ui/app-mark';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import type { TabParams } from '@/hooks/use-app-navigation';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

const TAB_DEFINITIONS = {
  List: { labelKey: 'common.tabs.list', icon: 'list' },
  CalendarTab: { labelKey: 'common.tabs.calendar', icon: 'calendar' },
  BulkTools: { labelKey: 'common.tabs.bulkTools', icon: 'layers' },
  SettingsTab: { labelKey: 'common.tabs.settings', icon: 'settings' },
} as const;

interface TabProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const { labelKey, icon } = TAB_DEFINITIONS[name];
  const color = isSelected ? 'accentText' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={isWide ? [styles.railTab, isSelected && styles.selectedRailTab] : styles.bottomTab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
      <AppText
        variant={isWide ? 'body' : 'columnHeader'}
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        isCompact
        numberOfLines={1}
      >
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

/** A bar at the bottom of a phone, and a side rail in the wide layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as keyof TabParams}
      isSelected={index === state.index}
      onPress={() => {
        // A stack listens for `tabPress` to return to its first screen.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (index !== state.index) navigation.navigate(route.name);
      }}
    />
  ));

  return (
    <View
      role="navigation"
      style={
        isWide
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [styles.bottomBar, { paddingBottom: insets.bottom }]
      }
    >
      {isWide && (
        <View style={styles.brand}>
          <AppMark size={SIZE.markSmall} />
          <AppText variant="heading" isCompact>
            {t('common.appName')}
          </AppText>
        </View>
      )}
      <View
        role="tablist"
        aria-label={t('common.tabs.label')}
        style={isWide ? styles.railTabs : styles.bottomTabs}
      >
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bottomBar: {
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: {
    flex: 1,
    height: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  rail: {
    borderRightWidth: BORDER.thin,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  railTabs: { width: SIZE.sideRail, gap: SPACING.xxs, paddingHorizontal: SPACING.md },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
  },
  selectedRailTab: { backgroundColor: colors.accentBackground },
}));
