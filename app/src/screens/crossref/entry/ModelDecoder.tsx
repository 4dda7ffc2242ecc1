import type { ModelSegment, PartialModelDescription } from '@coilside/domain/lookup';
import { memo, type ReactElement, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { AppText, HeroCard, Icon, Row, ScrollArea, Stack } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../../constants/theme';
import { createStyleHook } from '../../../context/ThemeContext';

const MAX_WIDE_GAP_SEGMENT_COUNT = 6;

/** Breaks `meaning` at the space nearest to its middle, but not before an electrical unit. */
function splitIntoTwoLines(meaning: string): string {
  const [breakIndex] = [...meaning.matchAll(/ (?!(V|ph|Hz)\b)/g)]
    .map(({ index }) => index)
    .sort(
      (left, right) => Math.abs(2 * left + 1 - meaning.length) - Math.abs(2 * right + 1 - meaning.length),
    );
  return breakIndex === undefined
    ? meaning
    : `${meaning.slice(0, breakIndex)}\n${meaning.slice(breakIndex + 1)}`;
}

// A keystroke changes only the last segment or two.
const Segment = memo(function Segment({
  text,
  meaning,
  isPending,
}: ModelSegment & { isPending?: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <Stack accessible role="listitem" gap="xs" style={styles.grow}>
      <View style={[styles.code, isPending && styles.pendingCode]}>
        <AppText variant="bodyStrong" align="center" color={isPending ? 'accentText' : undefined} tabular>
          {text}
        </AppText>
      </View>
      <AppText variant="bodySmall" align="center" color={isPending ? 'accentText' : undefined}>
        {splitIntoTwoLines(meaning)}
      </AppText>
    </Stack>
  );
});

/** Shows what each typed segment of a model number means, and which one comes next. */
export function ModelDecoder({ description }: { description: PartialModelDescription }): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { summary, segments, expectedNext, completions } = description;

  return (
    <HeroCard style={completions.length > 0 && styles.attached}>
      <Row>
        <Icon name="check-circle" size={20} color="accentText" />
        <AppText variant="bodyStrong" aria-live="polite">
          {summary}
        </AppText>
      </Row>
      {/* A second row would be under the keyboard of a small phone, so the row follows the typing instead. */}
      <ScrollArea
        ref={scrollRef}
        horizontal
        keyboardDismissMode="none"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <Row
          role="list"
          aria-label="What the model number means"
          align="flex-start"
          gap={segments.length > MAX_WIDE_GAP_SEGMENT_COUNT ? 'xs' : 'sm'}
          style={styles.grow}
        >
          {segments.map((segment, index) => (
            <Segment key={index} {...segment} />
          ))}
          {expectedNext !== null && <Segment text="···" meaning={expectedNext} isPending />}
        </Row>
      </ScrollArea>
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  attached: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  grow: { flexGrow: 1 },
  code: {
    padding: SPACE.sm,
    borderRadius: RADIUS.inner,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.heroInset,
    backgroundColor: colors.heroInset,
  },
  pendingCode: { borderStyle: 'dashed', borderColor: colors.heroAccent, backgroundColor: colors.hero },
}));
