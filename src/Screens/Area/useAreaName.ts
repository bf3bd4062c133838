import { useWords } from '../../components/language';
import { useSettings } from '../../state/settings';
import { townById } from '../../utils/towns';

/** "Tampines · East", or the region alone when it came from the phone's location. */
export function useAreaName(): string {
  const { t, local } = useWords();
  const region = t(`region.${useSettings((settings) => settings.regionId)}`);
  const town = townById(useSettings((settings) => settings.townId));
  return town ? `${local(town.names)} · ${region}` : region;
}
