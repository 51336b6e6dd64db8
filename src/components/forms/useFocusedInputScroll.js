import {useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

/** Points above the input that stay visible, for its label. */
const LABEL_CLEARANCE = 44;

const scrollToFocusedInput = scrollView => {
  if (!Keyboard.isVisible()) {
    return;
  }
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (x, y) => scrollView.scrollTo({y: Math.max(y - LABEL_CLEARANCE, 0)}),
    // The measurement fails for an input of a sheet or of another screen.
    () => {},
  );
};

/**
 * While the keyboard is open, keeps the focused input at the top of a scroll
 * view, so that its error or suggestions are visible. The platforms reveal at
 * most the caret, and iOS not even that for a multiline input.
 *
 * @returns {import('react-native').ScrollViewProps} Includes `ref`.
 */
export const useFocusedInputScroll = () => {
  const ref = useRef(null);
  const handleChange = () => scrollToFocusedInput(ref.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(ref.current),
    );
    return () => subscription.remove();
  }, []);

  return {ref, onFocus: handleChange, onContentSizeChange: handleChange};
};
