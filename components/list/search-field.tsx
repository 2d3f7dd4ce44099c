import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTextStyle } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function SearchField({ text, onChangeText, onClose }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const textStyle = useTextStyle({ isCompact: true });
  return (
    <View style={styles.field}>
      <Icon name="search" size="sm" />
      <TextInput
        role="searchbox"
        aria-label={t('list.search.label')}
        placeholder={t('list.search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        value={text}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        style={[textStyle, styles.input]}
        onChangeText={onChangeText}
        onKeyPress={(event) => event.nativeEvent.key === 'Escape' && onClose()}
      />
      <IconButton
        icon="close"
        label={t('list.search.close')}
        color="secondaryText"
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
