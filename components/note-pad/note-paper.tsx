import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RuledLines } from '@/components/ui/ruled-lines';

import { useNoteTextStyle } from './use-note-text-style';

/** The pages of ruled lines that are drawn, relative to the page at the scroll offset. */
const PAGE_OFFSETS = [-1, 0, 1, 2];

interface NotePaperProps {
  /** The bottom of the caret's line, which is kept in view. Null when there is no caret. */
  caretBottom: number | null;
  children: ReactNode;
}

/** Scrolls its children on ruled lines. */
export function NotePaper({ caretBottom, children }: NotePaperProps): ReactNode {
  const { lineHeight } = useNoteTextStyle();
  const pageHeight = Math.ceil(useWindowDimensions().height / lineHeight) * lineHeight;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  // The viewport shrinks when the keyboard opens.
  useEffect(() => {
    if (caretBottom === null || viewportHeight === 0) return;
    const minOffset = caretBottom + lineHeight - viewportHeight;
    const maxOffset = caretBottom - lineHeight;
    const offset = Math.min(Math.max(scrollOffsetRef.current, minOffset), maxOffset);
    if (offset !== scrollOffsetRef.current)
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }, [caretBottom, viewportHeight, lineHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="note-paper"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={1}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        setPageIndex(Math.floor(scrollOffsetRef.current / pageHeight));
      }}
      contentContainerStyle={[styles.content, { paddingBottom: lineHeight }]}
    >
      <View style={styles.pages}>
        {PAGE_OFFSETS.map((offset) => pageIndex + offset).map((index) => (
          <View key={index} style={[styles.page, { top: index * pageHeight, height: pageHeight }]}>
            <RuledLines lineHeight={lineHeight} color="noteDivider" />
          </View>
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  pages: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  page: { position: 'absolute', left: 0, right: 0 },
});
