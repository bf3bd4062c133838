import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useCardStyle } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useWords } from '../../components/language';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { useHandOver } from '../../state/handOver';
import type { Venue } from '../../types/venue';
import { callUrl, directionsUrl, venueLink } from '../../utils/links';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  primary?: boolean;
}

function Action({ icon, label, onPress, primary }: ActionProps): ReactNode {
  const { colours } = useTheme();
  const text = primary ? 'onAccent' : 'accent';
  return (
    <Tappable
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.action,
        primary && { backgroundColor: colours.accent, borderColor: colours.accent },
      ]}
    >
      <Icon name={icon} colour={colours[text]} size={20} />
      <Text variant="tag" colour={text} centred>
        {label}
      </Text>
    </Tappable>
  );
}

export function Actions({ venue }: { venue: Venue }): ReactNode {
  const { t, local } = useWords();
  const { openUrl, share } = useHandOver();
  const { website, phone } = venue;
  // The map link opens on any phone, for someone who does not have Kiteday.
  const message = [
    local(venue.names),
    venue.address,
    directionsUrl(venue, 'google'),
    venueLink(venue.id),
  ].join('\n');

  return (
    <View style={styles.actions}>
      <Action
        primary
        icon="directions"
        label={t('venue.directions')}
        onPress={() => openUrl(directionsUrl(venue, Platform.OS === 'ios' ? 'apple' : 'google'))}
      />
      {website !== undefined && (
        <Action icon="website" label={t('venue.website')} onPress={() => openUrl(website)} />
      )}
      {phone !== undefined && (
        <Action icon="phone" label={t('venue.call')} onPress={() => openUrl(callUrl(phone))} />
      )}
      <Action icon="share" label={t('venue.share')} onPress={() => share(message)} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: 60,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 10,
  },
});
