import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui';

interface UnsavedPromptProps {
  unsaved: boolean;
  /** What would be lost. */
  message: string;
}

/** Asks before the screen is left with unsaved changes, whichever way it is left. */
export function UnsavedPrompt({ unsaved, message }: UnsavedPromptProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = (): void => setLeaving(null);
  const leave = (): void => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return (
    <Dialog
      title="Discard your changes?"
      message={message}
      onClose={stay}
      actions={[
        { label: 'Keep editing', onPress: stay },
        { label: 'Discard', kind: 'danger', onPress: leave },
      ]}
    />
  );
}
