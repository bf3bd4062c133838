import towns from '../../assets/towns.json';
import type { Town } from '../types/region';

export const TOWNS = towns as Town[];

export function townById(id: string | undefined): Town | undefined {
  return TOWNS.find((town) => town.id === id);
}
