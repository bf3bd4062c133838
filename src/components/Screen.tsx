import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useWords } from './language';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, space, TARGET, useTheme } from './theme';

interface FrameProps {
  children: ReactNode;
  /** Behind the status bar, when that differs from the page. */
  statusBarColour?: string;
}

/** The page under every screen. Keeps what it holds clear of the status bar, notches and the keyboard. */
export function Frame({ children, statusBarColour }: FrameProps): ReactNode {
  const { colours } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // On iOS the scroll view makes room for the keyboard itself, and brings the focused field into view.
      enabled={Platform.OS === 'android'}
      style={[styles.fill, { backgroundColor: colours.paper, paddingLeft: left, paddingRight: right }]}
    >
      <View style={{ height: top, backgroundColor: statusBarColour }} />
      {children}
    </KeyboardAvoidingView>
  );
}

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactNode {
  const { t } = useWords();
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      {title !== undefined && (
        <Text variant="title" role="heading" style={styles.fill}>
          {title}
        </Text>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  children: ReactNode;
}

/** A scrolling screen. Its header scrolls too, so large text never pins down half the phone. */
export function Screen({ children, ...header }: ScreenProps): ReactNode {
  return (
    <Frame>
      <ScrollView {...useScrollProps()}>
        {(header.title ?? header.onBack) !== undefined && <Header {...header} />}
        {children}
      </ScrollView>
    </Frame>
  );
}

/** The page's margins and keyboard habits, for a screen that brings its own list. */
export function useScrollProps(): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'automaticallyAdjustKeyboardInsets'
> {
  const { bottom } = useSafeAreaInsets();
  return {
    contentContainerStyle: [styles.content, { paddingBottom: bottom + space.xl }],
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET },
  action: { marginRight: -space.md },
  withBack: { marginLeft: -space.md },
});
