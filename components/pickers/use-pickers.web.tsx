import { useShowDialog } from '@/components/ui/dialog-provider';

import { BrowserPickerForm } from './browser-picker-form';
import type { Pickers } from './pickers';

export function usePickers(): Pickers {
  const showDialog = useShowDialog();

  function openPicker(type: 'date' | 'time', title: string, value: string): Promise<string | null> {
    return showDialog<string>(title, (close) => (
      <BrowserPickerForm type={type} label={title} initialValue={value} onClose={close} />
    ));
  }

  return {
    pickDate: ({ title, date }) => openPicker('date', title, date),
    pickTime: ({ title, time }) => openPicker('time', title, time),
  };
}
