import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { RuledLines } from '@/components/ui/ruled-lines';

import { LineButton } from './line-button';

interface PageFooterProps {
  label: string;
  /** The height of the empty lines that fill the page under the last row. */
  fillerHeight: number;
  onAdd: () => void;
}

export function PageFooter({ label, fillerHeight, onAdd }: PageFooterProps): ReactNode {
  return (
    <>
      <LineButton icon="add" label={label} onPress={onAdd} />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={{ height: fillerHeight }}
        onPress={onAdd}
      >
        <RuledLines />
      </Pressable>
    </>
  );
}
