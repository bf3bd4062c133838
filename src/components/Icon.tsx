import ages from 'lucide-react-native/icons/baby';
import back from 'lucide-react-native/icons/arrow-left';
import bell from 'lucide-react-native/icons/bell';
import chart from 'lucide-react-native/icons/chart-line';
import check from 'lucide-react-native/icons/check';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import clock from 'lucide-react-native/icons/clock';
import close from 'lucide-react-native/icons/x';
import cost from 'lucide-react-native/icons/ticket';
import directions from 'lucide-react-native/icons/navigation';
import falling from 'lucide-react-native/icons/trending-down';
import health from 'lucide-react-native/icons/heart-pulse';
import heart from 'lucide-react-native/icons/heart';
import home from 'lucide-react-native/icons/house';
import indoors from 'lucide-react-native/icons/building-2';
import info from 'lucide-react-native/icons/info';
import locate from 'lucide-react-native/icons/locate-fixed';
import mail from 'lucide-react-native/icons/mail';
import moon from 'lucide-react-native/icons/moon';
import offline from 'lucide-react-native/icons/cloud-off';
import outdoors from 'lucide-react-native/icons/trees';
import phone from 'lucide-react-native/icons/phone';
import pin from 'lucide-react-native/icons/map-pin';
import privacy from 'lucide-react-native/icons/shield-check';
import refresh from 'lucide-react-native/icons/refresh-cw';
import rising from 'lucide-react-native/icons/trending-up';
import search from 'lucide-react-native/icons/search';
import settings from 'lucide-react-native/icons/settings';
import share from 'lucide-react-native/icons/share-2';
import signOut from 'lucide-react-native/icons/log-out';
import sources from 'lucide-react-native/icons/book-open';
import star from 'lucide-react-native/icons/star';
import steady from 'lucide-react-native/icons/move-right';
import sun from 'lucide-react-native/icons/sun';
import synced from 'lucide-react-native/icons/cloud-check';
import train from 'lucide-react-native/icons/train-front';
import trash from 'lucide-react-native/icons/trash';
import user from 'lucide-react-native/icons/user-round';
import warning from 'lucide-react-native/icons/triangle-alert';
import website from 'lucide-react-native/icons/globe';
import wind from 'lucide-react-native/icons/wind';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const ICONS = {
  ages,
  back,
  bell,
  chart,
  check,
  chevronDown,
  chevronRight,
  clock,
  close,
  cost,
  directions,
  falling,
  health,
  heart,
  home,
  indoors,
  info,
  locate,
  mail,
  moon,
  offline,
  outdoors,
  phone,
  pin,
  privacy,
  refresh,
  rising,
  search,
  settings,
  share,
  signOut,
  sources,
  star,
  steady,
  sun,
  synced,
  train,
  trash,
  user,
  warning,
  website,
  wind,
};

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
