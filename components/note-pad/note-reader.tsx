import type { TextRange } from '@tickover/geocoder';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, Text } from 'react-native';

import { FONT_WEIGHTS } from '@/constants/typography';
import { useServices } from '@/hooks/use-services';
import { createStyleHook } from '@/hooks/use-theme';

import { detectTappableSpans, splitNoteBlocks } from './note-blocks';
import { useNoteTextStyle, ZERO_WIDTH_SPACE } from './use-note-text-style';

const NO_RANGES: TextRange[] = [];

interface NoteReaderProps {
  notes: string;
  onEdit: (caretIndex: number) => void;
  onOpenAddress: (address: string) => void;
  onOpenLink: (url: string) => void;
}

function usePlatformAddresses(notes: string): TextRange[] {
  const { detectPlatformAddresses } = useServices();
  const [detection, setDetection] = useState({ notes: '', ranges: NO_RANGES });

  useEffect(() => {
    let isCurrent = true;
    void detectPlatformAddresses(notes).then((ranges) => {
      if (isCurrent && ranges.length > 0) setDetection({ notes, ranges });
    });
    return () => {
      isCurrent = false;
    };
  }, [notes, detectPlatformAddresses]);

  return detection.notes === notes ? detection.ranges : NO_RANGES;
}

/** Shows tappable addresses and links. A tap elsewhere starts editing at the end of that line. */
export function NoteReader({
  notes,
  onEdit,
  onOpenAddress,
  onOpenLink,
}: NoteReaderProps): ReactNode {
  const styles = useStyles();
  const textStyle = useNoteTextStyle();
  const blocks = splitNoteBlocks(notes, detectTappableSpans(notes, usePlatformAddresses(notes)));
  const openSpan = { address: onOpenAddress, link: onOpenLink };

  return blocks.map((block) => (
    <Pressable key={block.start} accessible={false} tabIndex={-1} onPress={() => onEdit(block.end)}>
      <Text allowFontScaling={false} textBreakStrategy="simple" style={textStyle}>
        {block.spans.map(({ kind, start, end }) => {
          const text = notes.slice(start, end);
          if (kind === 'text') return text;
          return (
            <Text key={start} role="link" onPress={() => openSpan[kind](text)} style={styles.link}>
              {text}
            </Text>
          );
        })}
        {(block.start === block.end || notes[block.end - 1] === '\n') && ZERO_WIDTH_SPACE}
      </Text>
    </Pressable>
  ));
}

const useStyles = createStyleHook((colors) => ({
  link: {
    color: colors.accentText,
    fontWeight: FONT_WEIGHTS.semibold,
    textDecorationLine: 'underline',
  },
}));
