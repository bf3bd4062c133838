import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import manifest from '../../../package.json';
import { KiteMark } from '../../components/art/KiteMark';
import { Button } from '../../components/Button';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAir } from '../../state/air';
import { useHandOver } from '../../state/handOver';
import { useNow } from '../../state/now';
import { useSettings } from '../../state/settings';
import type { InfoPage, StackProps } from '../../types/navigation';
import { wallClock } from '../../utils/time';
import { Disclaimer } from './Disclaimer';

const LICENCE_URL = 'https://data.gov.sg/open-data-licence';

function Privacy(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Note icon="locate" title={t('privacy.locationTitle')} body={t('area.private')} />
      <Note icon="heart" title={t('privacy.phoneTitle')} body={t('privacy.phone')} />
      <Note icon="bell" title={t('privacy.alertsTitle')} body={t('privacy.alerts')} />
      <Note icon="user" title={t('privacy.accountTitle')} body={t('privacy.account')} />
    </>
  );
}

function Sources(): ReactNode {
  const { t } = useWords();
  const { openUrl } = useHandOver();
  const now = useNow();
  const { reading } = useAir(useSettings((settings) => settings.regionId));
  const { date } = wallClock(reading ? Date.parse(reading.fetchedAt) : now);
  return (
    <>
      <Note icon="wind" title={t('sources.airTitle')} body={t('sources.air', { date })}>
        <Button kind="secondary" label={t('sources.licence')} onPress={() => openUrl(LICENCE_URL)} />
      </Note>
      <Note icon="health" title={t('sources.adviceTitle')} body={t('sources.advice')} />
      <Note icon="pin" title={t('sources.regionsTitle')} body={t('sources.regions')} />
      <Note icon="outdoors" title={t('places.title')} body={t('sources.places')} />
    </>
  );
}

function About(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <View style={styles.brand}>
        <KiteMark size={112} />
        <Text variant="title" language="en">
          {t('app.name')}
        </Text>
        <Text colour="muted" centred>
          {t('app.tagline')}
        </Text>
        <Text variant="caption" colour="muted">
          {t('about.version', { version: manifest.version })}
        </Text>
      </View>
      <Note icon="info" title={t('disclaimer.independentTitle')} body={t('disclaimer.independent')} />
      <Note icon="website" title={t('about.translationsTitle')} body={t('about.translations')} />
      <Note icon="sources" title={t('about.creditsTitle')} body={t('about.credits')} />
    </>
  );
}

const PAGES: Record<InfoPage, () => ReactNode> = {
  disclaimer: Disclaimer,
  privacy: Privacy,
  sources: Sources,
  about: About,
};

export function InfoScreen({ navigation, route }: StackProps<'Info'>): ReactNode {
  const { t } = useWords();
  const Page = PAGES[route.params.page];
  return (
    <Screen title={t(`${route.params.page}.title`)} onBack={() => navigation.goBack()}>
      <Page />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});
