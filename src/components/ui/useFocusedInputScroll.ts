import { useRef, type RefObject } from 'react';
import { TextInput, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

// The space above an input that the label and frame of its field take.
const LABEL_CLEARANCE = 48;

interface FocusedInputScroll {
  /** For a view that wraps the whole scrolled content. */
  contentRef: RefObject<View | null>;
  /** For the scroll view's `onLayout`. */
  revealFocusedInput: () => void;
}

/** When the keyboard shrinks a scroll view, moves the focused field to its top, so the button below stays visible too. */
export function useFocusedInputScroll(scrollTo: (offset: number) => void): FocusedInputScroll {
  const contentRef = useRef<View>(null);
  function revealFocusedInput(): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollTo(Math.max(0, y - LABEL_CLEARANCE)),
    );
  }
  return { contentRef, revealFocusedInput };
}
