import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as ICONS from './icons.shaken';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  colour: string;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({ name, colour, size = 22, filled }: IconProps): ReactNode {
  const Shape = ICONS[name];
  return (
    <Shape color={colour} size={size} fill={filled ? colour : 'none'} style={styles.rigid} aria-hidden />
  );
});

const styles = StyleSheet.create({ rigid: { flexShrink: 0 } });
