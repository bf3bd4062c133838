import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneArt, type Scene } from './art/SceneArt';
import { Text } from './Text';
import { space } from './theme';

interface IntroProps {
  scene: Scene;
  title: string;
  body?: string;
}

/** A picture, a headline and a sentence. */
export function Intro({ scene, title, body }: IntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <SceneArt scene={scene} width={190} />
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      {body !== undefined && (
        <Text colour="muted" centred>
          {body}
        </Text>
      )}
    </View>
  );
}

/** Fills the room that content would have had. `children` is the way onward. */
export function EmptyState({ children, ...intro }: IntroProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.empty}>
      <Intro {...intro} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
});
