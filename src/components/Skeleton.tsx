import type { ReactNode } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { View } from 'react-native';
import { useWords } from './language';
import { radius, space, useTheme } from './theme';
import { useReducedMotion } from './useReducedMotion';

/** Stands in for two cards while the first reading loads. */
export function Skeleton({ cardHeight }: { cardHeight: number }): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ContentLoader
        width="100%"
        height={2 * cardHeight + space.md}
        animate={!useReducedMotion()}
        backgroundColor={colours.line}
        foregroundColor={colours.card}
      >
        {[0, cardHeight + space.md].map((y) => (
          <Rect key={y} y={y} width="100%" height={cardHeight} rx={radius.card} />
        ))}
      </ContentLoader>
    </View>
  );
}
