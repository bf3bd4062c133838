import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_QUERY_LENGTH } from '../utils/searchText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useWords } from './language';
import { Problem } from './Problem';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { typeStyle, useTextScale } from './typography';

interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  error?: string;
  ref?: Ref<TextInput>;
}

function Input({ label, icon, error, children, style, ...rest }: InputProps): ReactNode {
  const { colours, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  // A line height pushes the text of a one-line field off centre on iOS.
  const { lineHeight, ...type } = typeStyle('body', useWords().language, useTextScale(), colours.ink);
  const borderColor = error ? colours.danger : colours[focused ? 'accent' : 'outline'];
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colours.card, borderColor },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <Icon name={icon} colour={colours.muted} size={20} />}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colours.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, type, { minHeight: lineHeight + space.xl }, style]}
        {...rest}
      />
      {children}
    </View>
  );
}

export function TextField(props: InputProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} />
      {props.error !== undefined && <Problem message={props.error} />}
    </View>
  );
}

export function SearchField(props: InputProps): ReactNode {
  const { t } = useWords();
  return (
    <Input
      role="searchbox"
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      {...props}
    >
      {props.value !== '' && (
        <IconButton
          icon="close"
          colour="muted"
          label={t('common.clearText')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Input>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  // The box around it shows the focus.
  input: { flex: 1, minWidth: 0, paddingVertical: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
