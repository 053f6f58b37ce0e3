import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectIsFavourite } from '@/store/favourites-slice';
import { changeFavourite } from '@/store/favourites-sync';
import { selectUser } from '@/store/session-slice';

const VARIANTS = {
  plain: { buttonVariant: 'plain', restingColor: 'textSecondary', activeColor: 'heart' },
  floating: { buttonVariant: 'floating', restingColor: 'text', activeColor: 'heart' },
  onScrim: { buttonVariant: 'plain', restingColor: 'white', activeColor: 'white' },
} as const;

interface FavouriteButtonProps {
  poi: Pick<Poi, 'id' | 'name'>;
  variant?: keyof typeof VARIANTS;
  /** Replaces the default removal. */
  onRemove?: () => void;
}

export function FavouriteButton({
  poi,
  variant = 'plain',
  onRemove,
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isFavourite = useAppSelector((state) => selectIsFavourite(state, poi.id));
  const hasAccount = useAppSelector((state) => selectUser(state) !== null);
  const { buttonVariant, restingColor, activeColor } = VARIANTS[variant];

  function handlePress(): void {
    const toggle = () => dispatch(changeFavourite({ poiId: poi.id, isFavourite: !isFavourite }));
    // After a session expires the change waits in the queue, as it does offline.
    if (hasAccount) toggle();
    else void requireSignIn(toggle);
  }

  return (
    <IconButton
      icon="heart"
      iconVariant={isFavourite ? 'bold' : 'linear'}
      color={isFavourite ? activeColor : restingColor}
      variant={buttonVariant}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { name: poi.name })}
      haptic="selection"
      onPress={isFavourite && onRemove ? onRemove : handlePress}
    />
  );
}
