import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { useWords } from './language';
import { useScrollProps } from './Screen';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useReducedMotion } from './useReducedMotion';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog at the bottom of the screen, within a thumb's reach. It is open while it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <View style={[styles.fill, { backgroundColor: colours.scrim }]}>
        <Pressable style={styles.fill} onPress={onClose} accessible={false} tabIndex={-1} />
        <View style={[styles.sheet, { backgroundColor: colours.paper }]}>
          <ScrollView {...useScrollProps()}>
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
