import { type Flag, findEvidence, parseMarkdown, type ResearchNote, type Run } from '@approval/domain';
import { type ReactNode, useMemo } from 'react';
import { Linking, Text as NativeText, type TextStyle } from 'react-native';
import { type Colors, Inline, Stack, Text, useColors } from '@/ui';

type Mark = { start: number; end: number; level?: Flag['level']; noteId?: string };
type Piece = Run & { at: number; mark?: Mark };

/** A flag points into the Markdown; the same words are looked up in what is shown. */
export function markFlags(text: string, source: string, flags: Flag[]): Mark[] {
  return flags.flatMap(({ span, level }) => {
    const phrase = span ? source.slice(span.start, span.end).trim() : '';
    const words = [phrase, phrase.replace(/[*_`]/g, '')].find(
      (candidate) => candidate && text.includes(candidate),
    );
    return words ? { start: text.indexOf(words), end: text.indexOf(words) + words.length, level } : [];
  });
}

function cut(runs: Run[], marks: Mark[]): Piece[] {
  let at = 0;
  return runs.flatMap((run) => {
    const from = at;
    at += run.text.length;
    const edges = [...new Set([from, at, ...marks.flatMap(({ start, end }) => [start, end])])]
      .filter((edge) => edge >= from && edge <= at)
      .sort((a, b) => a - b);
    return edges.slice(0, -1).map((start, index) => ({
      ...run,
      at: start,
      text: run.text.slice(start - from, (edges[index + 1] ?? at) - from),
      mark: marks.find((mark) => mark.start <= start && start < mark.end),
    }));
  });
}

function styleOf({ bold, italic, strike, code, href, mark }: Piece, colors: Colors): TextStyle {
  const tone = mark?.level === 'stop' ? 'danger' : 'warning';
  return {
    ...(bold && { fontWeight: '700' }),
    ...(italic && { fontStyle: 'italic' }),
    ...(code && { fontFamily: 'Courier' }),
    ...((href || mark?.noteId) && { textDecorationLine: 'underline', textDecorationColor: colors.accent }),
    ...(strike && { textDecorationLine: 'line-through' }),
    ...(href && { color: colors.accent }),
    ...(mark?.level && { color: colors[tone], backgroundColor: colors[`${tone}Tint`] }),
  };
}

export function MarkedRuns({
  runs,
  marks,
  onEvidence,
}: {
  runs: Run[];
  marks: Mark[];
  onEvidence?(noteId: string): void;
}): ReactNode {
  const colors = useColors();
  return cut(runs, marks).map((piece) => {
    const { href, mark } = piece;
    const noteId = mark?.noteId;
    const onPress = href ? () => Linking.openURL(href) : noteId && (() => onEvidence?.(noteId));
    return (
      <NativeText key={piece.at} style={styleOf(piece, colors)} {...(onPress && { role: 'link', onPress })}>
        {piece.text}
      </NativeText>
    );
  });
}

type Props = {
  markdown: string;
  flags?: Flag[];
  research?: ResearchNote[];
  onEvidence?(noteId: string): void;
};

export function MarkdownView({ markdown, flags = [], research = [], onEvidence }: Props): ReactNode {
  const blocks = useMemo(
    () => parseMarkdown(markdown).map((block, place) => ({ ...block, place })),
    [markdown],
  );
  return (
    <Stack gap={10}>
      {blocks.map(({ kind, marker, depth, runs, place }) => {
        const text = runs.map((run) => run.text).join('');
        const marks = [...markFlags(text, markdown, flags), ...findEvidence(text, research)];
        return (
          <Inline
            key={place}
            style={{
              alignItems: 'flex-start',
              paddingLeft: (Math.max(0, depth - 1) + Number(kind === 'quote')) * 16,
            }}
          >
            {marker && (
              <Text size="body" style={{ flexShrink: 0 }}>
                {marker}
              </Text>
            )}
            <Text
              selectable
              size="body"
              color={kind === 'quote' ? 'muted' : 'text'}
              weight={kind === 'heading' ? '700' : undefined}
              style={{ minWidth: 0 }}
            >
              <MarkedRuns runs={runs} marks={marks} onEvidence={onEvidence} />
            </Text>
          </Inline>
        );
      })}
    </Stack>
  );
}
