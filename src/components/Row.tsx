import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../types/language';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { space, useTheme, type ColourRole } from './theme';
import { useCramped } from './typography';

export interface RowProps extends Omit<TappableProps, 'style' | 'children'> {
  title: string;
  titleLanguage?: Language;
  detail?: string;
  icon?: IconName;
  colour?: ColourRole;
  leading?: ReactNode;
  /** A chevron, unless given. */
  trailing?: ReactNode;
}

export function Row({
  title,
  titleLanguage,
  detail,
  icon,
  colour,
  leading,
  trailing,
  ...rest
}: RowProps): ReactNode {
  const { colours } = useTheme();
  const cramped = useCramped();
  return (
    <Tappable style={styles.row} {...rest}>
      {icon && !cramped && <Icon name={icon} colour={colours[colour ?? 'accent']} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" colour={colour} language={titleLanguage}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? <Icon name="chevronRight" colour={colours.muted} size={18} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
