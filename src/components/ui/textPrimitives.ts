import { createContext, type ComponentType, type Ref } from 'react';
import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

export interface TextPrimitives {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

/** The components that draw text and apply the system's text size. An entry point may provide others. */
export const TextPrimitivesContext = createContext<TextPrimitives>({ Text, TextInput });
