import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './buttons';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { MARGIN, useColors } from './theme';

/** A screen opened by its address, or by a notification, has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = {
  title?: string;
  /** A line above the title. */
  eyebrow?: string;
  /** The label of the way back. */
  back?: string;
  corner?: ReactNode;
  /** Stays in place under the title. */
  controls?: ReactNode;
  /** Buttons at the bottom, within a thumb's reach. */
  actions?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  eyebrow,
  back,
  corner,
  controls,
  actions,
  scroll = true,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      aria-hidden={!useIsFocused()}
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <Stack
        gap={8}
        style={{
          paddingHorizontal: MARGIN,
          paddingTop: back ? 4 : 16,
          paddingBottom: title || controls ? 8 : 0,
        }}
      >
        {back && (
          <Inline spread wrap>
            <Button
              look="link"
              icon="chevronLeft"
              label={back}
              spokenLabel={back === 'Back' ? back : `Back to ${back}`}
              onPress={goBack}
            />
            {corner}
          </Inline>
        )}
        {title !== undefined && (
          <Inline spread>
            <Stack grow gap={0}>
              {eyebrow !== undefined && (
                <Text size="detail" color="muted" numberOfLines={1}>
                  {eyebrow || ' '}
                </Text>
              )}
              <Text size={back ? 'heading' : 'title'} weight="700" level={1} numberOfLines={2}>
                {title}
              </Text>
            </Stack>
            {!back && corner}
          </Inline>
        )}
        {controls}
      </Stack>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            padding: MARGIN,
            paddingTop: 8,
            paddingBottom: MARGIN + bottom,
            gap: 12,
            flexGrow: 1,
          }}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={{ flex: 1 }}>{children}</View>
      )}
      {actions && (
        <Inline
          wrap
          style={{
            paddingHorizontal: MARGIN,
            paddingTop: 12,
            paddingBottom: Math.max(bottom, 12),
            borderTopWidth: 1,
            borderColor: colors.line,
          }}
        >
          {actions}
        </Inline>
      )}
    </KeyboardAvoidingView>
  );
}
