import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useWords } from '../../components/language';
import { useFavourite } from '../../state/favourites';

interface HeartButtonProps {
  venueId: string;
  name: string;
  raised?: boolean;
}

export function HeartButton({ venueId, name, raised }: HeartButtonProps): ReactNode {
  const { t } = useWords();
  const [saved, toggle] = useFavourite(venueId);
  return (
    <IconButton
      icon="heart"
      label={t(saved ? 'favourites.remove' : 'favourites.save', { name })}
      colour={saved ? 'heart' : 'muted'}
      filled={saved}
      raised={raised}
      onPress={toggle}
    />
  );
}
