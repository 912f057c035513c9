import type { ReactNode } from 'react';
import { useTextScale } from '../services/accessibility';
import { KeyboardAwareScrollView } from '../services/keyboard';
import { pageStyles } from './Page';

/** Room under the focused field for two lines of error and the button, at the usual text size. */
const ROOM_BELOW_FIELD = 150;

export function Form({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_BELOW_FIELD * Math.min(useTextScale(), 1.5)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.content, pageStyles.stack]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
