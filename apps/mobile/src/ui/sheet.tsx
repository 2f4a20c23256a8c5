import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from './buttons';
import { Text } from './text';
import { COLUMN_WIDTH, MARGIN, useColors } from './theme';

export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const ground = {
    backgroundColor: useColors().background,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#00000088' }}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={{ flex: 1, minHeight: 64 }} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[ground, { flexGrow: 0, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }]}
          contentContainerStyle={{
            padding: MARGIN,
            paddingBottom: MARGIN + useSafeAreaInsets().bottom,
            gap: 12,
          }}
        >
          <Text size="heading" weight="700" level={1}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

type Question = { title: string; detail?: string; action: string; cancel?: string };

const useQuestion = create<(Question & { answer(isConfirmed: boolean): void }) | null>(() => null);

/** Our own, since `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => useQuestion.setState({ ...question, answer }, true));
}

export function ConfirmHost(): ReactNode {
  const question = useQuestion();
  if (!question) return null;
  const close = (isConfirmed: boolean): void => {
    useQuestion.setState(null, true);
    question.answer(isConfirmed);
  };
  return (
    <Sheet title={question.title} onClose={() => close(false)}>
      {question.detail && <Text size="body">{question.detail}</Text>}
      <Button look="solid" tone="danger" label={question.action} onPress={() => close(true)} />
      <Button label={question.cancel ?? 'Cancel'} onPress={() => close(false)} />
    </Sheet>
  );
}
