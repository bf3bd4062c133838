import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '../utils/bandLook';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useCramped } from './typography';

interface NoteProps extends Pick<ViewProps, 'role' | 'children'> {
  icon: IconName;
  title: string;
  body?: string;
  /** Colours the icon. */
  tone?: Tone;
  /** Outlines the card in the tone, for what must not be missed. */
  strong?: boolean;
}

/** A card with an icon and a few sentences: guidance, a warning or an explanation. */
export function Note({ icon, title, body, tone, strong, role, children }: NoteProps): ReactNode {
  const { colours } = useTheme();
  const cramped = useCramped();
  return (
    <View
      role={role}
      style={[useCardStyle(), styles.note, strong && { borderColor: tone?.colour, borderWidth: 1.5 }]}
    >
      <View style={cramped ? styles.stacked : styles.beside}>
        <View style={[styles.badge, { backgroundColor: tone?.tint ?? colours.accentTint }]}>
          <Icon name={icon} colour={tone?.text ?? colours.accent} />
        </View>
        <View style={!cramped && styles.words}>
          <Text variant="strong">{title}</Text>
          {body !== undefined && (
            <Text variant="small" colour="muted">
              {body}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, gap: space.md },
  beside: { flexDirection: 'row', gap: space.md },
  stacked: { gap: space.sm },
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, justifyContent: 'center' },
});
