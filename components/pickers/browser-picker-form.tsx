import { dueDateSchema, MAX_DUE_DATE, MIN_DUE_DATE, reminderTimeSchema } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogActions } from '@/components/ui/dialog-actions';
import { FieldError } from '@/components/ui/field-error';
import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { BROWSER_FONT_FAMILY, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { BrowserMonthGrid } from './browser-month-grid';

interface BrowserPickerFormProps {
  type: 'date' | 'time';
  label: string;
  initialValue: string;
  onClose: (value: string | null) => void;
}

export function BrowserPickerForm({
  type,
  label,
  initialValue,
  onClose,
}: BrowserPickerFormProps): ReactNode {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const [value, setValue] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isDatePicker = type === 'date';
  const isValid = (isDatePicker ? dueDateSchema : reminderTimeSchema).safeParse(value).success;

  function submitValue(): void {
    setHasSubmitted(true);
    if (isValid) onClose(value);
  }

  return (
    <>
      <input
        type={type}
        aria-label={label}
        value={value}
        min={isDatePicker ? MIN_DUE_DATE : undefined}
        max={isDatePicker ? MAX_DUE_DATE : undefined}
        onChange={(event) => setValue(event.target.value)}
        onKeyUp={(event) => event.key === 'Enter' && value !== initialValue && submitValue()}
        style={{
          minHeight: SIZE.button,
          paddingInline: SPACING.md,
          border: `${BORDER.medium}px solid ${colors.divider}`,
          borderRadius: RADIUS.button,
          outlineColor: colors.accent,
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: BROWSER_FONT_FAMILY,
          fontSize: TYPOGRAPHY.body.fontSize * fontScale,
        }}
      />
      {hasSubmitted && !isValid && (
        <FieldError message={t(isDatePicker ? 'common.limits.dueDate' : 'common.invalidTime')} />
      )}
      {isDatePicker && (
        <BrowserMonthGrid selectedDate={isValid ? value : initialValue} onSelect={setValue} />
      )}
      <DialogActions
        confirmLabel={t('common.ok')}
        onConfirm={submitValue}
        onCancel={() => onClose(null)}
      />
    </>
  );
}
