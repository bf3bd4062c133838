import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

/** The heading over a part of a screen. */
export function Section({ title, link }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, link ? styles.withLink : styles.alone]}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {link && (
        <Tappable onPress={link.onPress} style={styles.link}>
          <Text variant="label" colour="accent">
            {link.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  alone: { marginTop: space.sm },
  withLink: { marginBottom: -space.sm },
  link: { justifyContent: 'center', alignItems: 'flex-end', maxWidth: '100%' },
});
