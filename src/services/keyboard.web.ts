import { createElement } from 'react';
import { ScrollView, type ScrollViewProps, type TextInputProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

// A browser keeps the focused field in view by itself.
export const KeyboardAwareScrollView = (props: ScrollViewProps & { bottomOffset?: number }) =>
  createElement(ScrollView, props);

export const emailedCodeHint = (): TextInputProps['autoComplete'] => 'one-time-code';
