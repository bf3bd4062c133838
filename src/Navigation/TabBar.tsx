import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { useWords } from '../components/language';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, space, useTheme } from '../components/theme';
import type { TabParams } from '../types/navigation';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'wind',
  VenueList: 'pin',
  Favourites: 'heart',
  Alerts: 'bell',
};

/** The stock bar has a fixed height and equal widths, which cut Tamil labels short. This one fits its words. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colours.card, borderColor: colours.line, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const colour = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={route.key}
            // VoiceOver does not announce the tab role as something to tap.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={() => {
              // A list listens for this, to scroll to its top when its own tab is pressed again.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!selected) navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: colours[selected ? 'accentTint' : 'card'] }]}>
              <Icon name={ICONS[name]} colour={colours[colour]} />
            </View>
            <Text variant="fixed" colour={colour} centred>
              {t(`tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 60, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.card },
});
