import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuickAddSheet } from '@/components/quick-add/quick-add-sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/layout';
import type { NewTaskDefaults } from '@/stores/editor-store';

import { EditorSheet } from './editor-sheet';
import { useEditorSession } from './form/use-editor-session';

interface NewTaskEditorProps {
  defaults: NewTaskDefaults;
  isQuickAdd: boolean;
}

/** Both sheets share one draft, so "More details" keeps what was typed. */
export function NewTaskEditor({ defaults, isQuickAdd }: NewTaskEditorProps): ReactNode {
  const { t } = useTranslation();
  const session = useEditorSession({ defaults });
  const [isCompact, setIsCompact] = useState(isQuickAdd);

  if (isCompact) {
    return <QuickAddSheet session={session} onShowDetails={() => setIsCompact(false)} />;
  }
  return (
    <EditorSheet
      session={session}
      label={t('editor.newTitle')}
      shouldAutoFocus={!isQuickAdd}
      header={
        <AppText variant="caption" color="secondaryText" role="heading" style={styles.title}>
          {t('editor.newTitle')}
        </AppText>
      }
      secondaryAction={
        <Button
          variant="text"
          label={t('common.cancel')}
          isCompact
          onPress={() => void session.cancelEditor()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ title: { paddingVertical: SPACING.xs, textAlign: 'center' } });
