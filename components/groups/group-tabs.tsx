import type { Group } from '@tickover/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GroupDot } from '@/components/ui/group-dot';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useFilteredGroup, useGroups, useStores, useUpdateSettings } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { useGroupNameDialog } from './use-group-name-dialog';

interface GroupTabProps {
  /** Undefined for "All". */
  group?: Group;
  isSelected: boolean;
  onSelectedLayout: (x: number) => void;
}

function GroupTab({ group, isSelected, onSelectedLayout }: GroupTabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={() => void updateSettings({ groupFilter: group?.id ?? null })}
      onLayout={(event) => isSelected && onSelectedLayout(event.nativeEvent.layout.x)}
    >
      {group && <GroupDot colorIndex={group.colorIndex} />}
      <AppText
        variant="control"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'secondaryText'}
        isCompact
      >
        {group?.name ?? t('list.groups.all')}
      </AppText>
    </Touchable>
  );
}

/** The group filter. It sits directly above a `PaperPage`. */
export function GroupTabs(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const groups = useGroups();
  const filteredGroup = useFilteredGroup();
  const { groupActions } = useStores();
  const updateSettings = useUpdateSettings();
  const promptGroupName = useGroupNameDialog();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToTab(x: number): void {
    scrollViewRef.current?.scrollTo({ x: x - 2 * SIZE.touchTarget, animated: false });
  }

  async function addGroup(): Promise<void> {
    const name = await promptGroupName();
    const group = name === null ? null : await groupActions.addGroup({ name });
    if (group) await updateSettings({ groupFilter: group.id });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      // A mouse has no other way to scroll sideways.
      showsHorizontalScrollIndicator={isWide}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={t('list.groups.label')} style={styles.tabs}>
        {[undefined, ...groups].map((group) => (
          <GroupTab
            key={group?.id ?? ''}
            group={group}
            isSelected={group === filteredGroup}
            onSelectedLayout={scrollToTab}
          />
        ))}
      </View>
      <Touchable
        aria-label={t('list.groups.new')}
        style={styles.tab}
        onPress={() => void addGroup()}
      >
        <Icon name="add" size="sm" />
        <AppText variant="control" color="secondaryText" isCompact>
          {t('list.groups.new')}
        </AppText>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.lg },
  tabs: { flexDirection: 'row' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.page,
    borderTopRightRadius: RADIUS.page,
    borderBottomWidth: BORDER.thick,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { backgroundColor: colors.accentBackground, borderBottomColor: colors.accent },
}));
