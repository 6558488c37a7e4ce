import type {Favourite} from '@navmap/core';
import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import {onePerPlace, useFavourites} from '@/hooks/useFavourites';
import {useOnLeave} from '@/hooks/useOnLeave';

interface Outcome {
  kind: 'done' | 'error';
  text: string;
  /** Differs each time, so that the same words are said again. */
  count: number;
}

/** A deleted favourite keeps its row until she leaves, so that no other moves under her finger and she can undo it. */
export function useFavouriteRows() {
  const {favourites, put, add, remove, ...state} = useFavourites();
  const [held, setHeld] = useState<Favourite[]>([]);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const busyPlaces = useRef(new Set<string>());
  useOnLeave(() => {
    setHeld([]);
    setOutcome(null);
  });

  const shown = onePerPlace([...held, ...(favourites ?? [])]);
  const tell = (kind: Outcome['kind'], text: string) =>
    setOutcome(last => ({kind, text, count: (last?.count ?? 0) + 1}));
  const {mutate} = useMutation({
    mutationFn: (work: () => Promise<string>) => work(),
    onSuccess: text => tell('done', text),
    onError: ({message}) => tell('error', message),
  });
  function change(placeId: string, work: () => Promise<string>) {
    if (!busyPlaces.current.has(placeId)) {
      busyPlaces.current.add(placeId);
      setHeld(shown);
      mutate(() => work().finally(() => busyPlaces.current.delete(placeId)));
    }
  }

  return {
    ...state,
    outcome,
    rows:
      favourites &&
      shown.map(favourite => ({
        favourite,
        isDeleted: !favourites.includes(favourite),
      })),
    actions: {
      remove: ({id, placeId, placeName, label}: Favourite) =>
        change(placeId, async () => {
          await remove(id);
          // A place that has left the map cannot be saved again.
          return `Deleted ${label}${placeName === null ? '' : '. Undo is in its row.'}`;
        }),
      restore: ({placeId, label}: Favourite) =>
        change(placeId, async () => {
          await add({placeId, label});
          return `${label} is back in Favourites`;
        }),
      async noteRenamed(favourite: Favourite) {
        await put(favourite);
        tell('done', `Renamed to ${favourite.label}`);
      },
    },
  };
}

export type FavouriteRows = ReturnType<typeof useFavouriteRows>;
