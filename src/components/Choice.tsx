import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { radius, useTheme } from './theme';

interface ChoiceProps extends Omit<RowProps, 'trailing'> {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
}

/** The whole row is the control, so its label is part of the target. */
export function Choice({ checked, ...row }: ChoiceProps): ReactNode {
  const { colours } = useTheme();
  const paint = checked
    ? { borderColor: colours.accent, backgroundColor: colours.accent }
    : { borderColor: colours.outline };
  const control =
    row.role === 'switch' ? (
      <View style={[styles.track, paint, checked && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: checked ? colours.onAccent : colours.outline }]} />
      </View>
    ) : (
      <View style={[styles.box, styles[row.role], paint]}>
        {checked && <Icon name="check" colour={colours.onAccent} size={16} />}
      </View>
    );
  return <Row aria-checked={checked} trailing={control} {...row} />;
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: 7 },
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
