import { Platform, type TextInputProps } from 'react-native';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** On Android, `one-time-code` waits for a text message. */
export const emailedCodeHint = (): TextInputProps['autoComplete'] =>
  Platform.OS === 'android' ? 'email-otp' : 'one-time-code';
