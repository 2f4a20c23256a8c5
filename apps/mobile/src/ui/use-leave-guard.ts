import { useNavigation, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { goBack } from './screen';
import { confirm } from './sheet';

/** Asks before typed text is lost. Returns a way to leave without asking, for after a save. */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => void): (go?: () => void) => void {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ go(): void } | null>(null);
  usePreventRemove(isDirty && !exit, async ({ data }) => {
    if (!(await confirm({ title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing' })))
      return;
    onDiscard?.();
    setExit({ go: () => navigation.dispatch(data.action) });
  });
  const go = useEffectEvent(() => exit?.go());
  useEffect(() => {
    if (exit) go();
  }, [exit]);
  return (next = goBack) => setExit({ go: next });
}
