import type { Scheme } from '../../utils/bandLook';

const light = {
  sky: '#DCEFF2',
  far: '#B9DDE4',
  cloud: '#FFFFFF',
  grass: '#A9D9A4',
  leaf: '#55B382',
  pine: '#27866B',
  water: '#6CC8DE',
  wood: '#B9794F',
  skin: '#E2A67C',
  blush: '#F9D2BC',
  cream: '#FFFCF5',
  shade: '#EBDFC8',
  ink: '#24434F',
  /** Thin lines against the sky, which must turn pale at night. */
  thread: '#52757F',
  tail: '#4FB4C9',
  coral: '#FF7559',
  gold: '#FFC940',
  teal: '#16899F',
};

export type Paint = keyof typeof light;

export const PAINTS: Record<Scheme, Record<Paint, string>> = {
  light,
  dark: {
    sky: '#234B59',
    far: '#326474',
    cloud: '#4C8090',
    grass: '#306B57',
    leaf: '#47A078',
    pine: '#2B8068',
    water: '#3F9DB6',
    wood: '#A9714D',
    skin: '#D99E74',
    blush: '#5C5A68',
    cream: '#EFE9DC',
    shade: '#CFC3AC',
    ink: '#10222A',
    thread: '#A9C6CC',
    tail: '#6FC9DB',
    coral: '#F2735A',
    gold: '#F2BF45',
    teal: '#2A9DB3',
  },
};
