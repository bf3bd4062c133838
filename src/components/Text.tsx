import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Language } from '../types/language';
import { useWords } from './language';
import { useTheme, type ColourRole } from './theme';
import { typeStyle, useTextScale, type Variant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: Variant;
  colour?: ColourRole;
  centred?: boolean;
  /** For text that is not in the app's language. */
  language?: Language;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  centred,
  language,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colours } = useTheme();
  const appLanguage = useWords().language;
  const type = typeStyle(variant, language ?? appLanguage, useTextScale(), colours[colour]);
  return (
    <NativeText
      // typeStyle has applied the system's text size already.
      allowFontScaling={false}
      accessibilityLanguage={language ?? appLanguage}
      style={[type, styles.wraps, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
