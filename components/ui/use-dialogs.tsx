import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Button } from './button';
import { DialogActions } from './dialog-actions';
import { useShowDialog } from './dialog-provider';
import { type Option, OptionList } from './option-list';

interface ConfirmOptions {
  title: string;
  /** Names the count and the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ChooseOptions<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
}

interface Dialogs {
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to null when the user dismisses the dialog. */
  chooseOption<Value extends string | number>(options: ChooseOptions<Value>): Promise<Value | null>;
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const showDialog = useShowDialog();

  async function confirmAction({
    title,
    message,
    ...actionProps
  }: ConfirmOptions): Promise<boolean> {
    const result = await showDialog<true>(title, (close) => (
      <>
        <AppText color="secondaryText">{message}</AppText>
        <DialogActions
          {...actionProps}
          onConfirm={() => close(true)}
          onCancel={() => close(null)}
        />
      </>
    ));
    return result === true;
  }

  function chooseOption<Value extends string | number>({
    title,
    message,
    ...listProps
  }: ChooseOptions<Value>): Promise<Value | null> {
    return showDialog<Value>(title, (close) => (
      <>
        {message && <AppText color="secondaryText">{message}</AppText>}
        <View style={styles.options}>
          <OptionList label={title} onSelect={close} {...listProps} />
        </View>
        <Button variant="tonal" label={t('common.cancel')} onPress={() => close(null)} />
      </>
    ));
  }

  return { confirmAction, chooseOption };
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACING.sm } });
