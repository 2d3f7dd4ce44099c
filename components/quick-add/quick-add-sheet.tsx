import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DescriptionField } from '@/components/editor/fields/description-field';
import type { EditorSession } from '@/components/editor/form/use-editor-session';
import { SaveErrorMessage } from '@/components/editor/save-error-message';
import { Sheet } from '@/components/editor/sheet/sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';

import { PhraseChips } from './phrase-chips';

interface QuickAddSheetProps {
  session: EditorSession;
  onShowDetails: () => void;
}

/** The compact sheet. It stays open for the next task after a save. */
export function QuickAddSheet({ session, onShowDetails }: QuickAddSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const [addedMessage, setAddedMessage] = useState<string>();
  const { form } = session;
  useAnnouncement(addedMessage);

  function addTask(): void {
    void session.saveAndContinue(({ description, dueDate }) => {
      setAddedMessage(t('editor.quickAdd.added', { description, date: formatNearDate(dueDate) }));
    });
  }

  const footer = (
    <>
      <SaveErrorMessage error={session.saveError} />
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          label={t('editor.quickAdd.moreDetails')}
          isCompact
          onPress={onShowDetails}
          style={styles.details}
        />
        <Button label={t('common.save')} isCompact onPress={addTask} />
      </View>
    </>
  );

  return (
    <Sheet label={t('editor.quickAdd.title')} footer={footer} onDismiss={session.dismissEditor}>
      <View style={styles.content}>
        <DescriptionField form={form} variant="compact" shouldAutoFocus onSubmit={addTask} />
        {form.phrases.length > 0 ? (
          <PhraseChips form={form} />
        ) : (
          <View role="status" style={styles.status}>
            {addedMessage && <Icon name="checkmark-circle" color="accentText" />}
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={3}
              style={styles.message}
            >
              {addedMessage ?? t('editor.quickAdd.hint')}
            </AppText>
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
  },
  message: { flexShrink: 1, minWidth: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  details: { flexShrink: 1, marginLeft: -SPACING.sm },
});
