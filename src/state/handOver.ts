import { useServices } from './services';
import { toastOf } from './toast';

interface HandOver {
  openUrl: (url: string) => void;
  share: (message: string) => void;
}

/** Hands a link or a message to the system, and says so when the system refuses it. */
export function useHandOver(): HandOver {
  const services = useServices();
  const refused = (): void => toastOf(services).show('common.cannotOpen');
  return {
    openUrl: (url) => void services.system.openUrl(url).catch(refused),
    share: (message) => void services.system.share(message).catch(refused),
  };
}
