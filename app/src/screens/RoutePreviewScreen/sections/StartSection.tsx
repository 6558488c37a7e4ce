import {avoidedSpotsWords, LOCATION_PROBLEMS} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {View} from 'react-native';

import {avoidedSpotsAtom, stillAvoided} from '@/atoms/avoidedSpots';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import {useDevice} from '@/device/useDevice';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

import {type Start, startNoteOf} from '../useRouteStart';
import {useSpokenOnce} from '../useSpokenOnce';

const START_NAMES = {
  here: 'my position',
  last_known: 'my last known position',
  centre: 'the city centre',
  chosen: '',
};

function AvoidedSpots() {
  const [spots, setSpots] = useAtom(avoidedSpotsAtom);
  const names = stillAvoided(spots).map(({name}) => name);
  const text = names.length > 0 ? avoidedSpotsWords(names) : null;
  useSpokenOnce(useEdition() === 'blind' ? text : null, 'avoided spots');
  return (
    text && (
      <>
        <Notice text={text} />
        <Button
          title={names.length > 1 ? 'Forget these spots' : 'Forget this spot'}
          look="plain"
          className="min-h-12"
          onPress={() => setSpots([])}
        />
      </>
    )
  );
}

/** Where the route starts and why, and the spots that it keeps clear of. */
export default function StartSection({
  start,
  problem,
}: {
  start: Start | undefined;
  problem: keyof typeof LOCATION_PROBLEMS | null;
}) {
  const navigation = useNavigation<ScreenProps<'RoutePreview'>['navigation']>();
  const {openSystemSettings} = useDevice();
  const note = start && startNoteOf(start);
  const text =
    note && problem ? `${LOCATION_PROBLEMS[problem].title}. ${note}` : note;
  const isChosen = start?.kind === 'chosen';
  useSpokenOnce(
    useEdition() === 'blind' || !isChosen ? (text ?? null) : null,
    'route start',
  );
  return (
    <View className="gap-2 px-5">
      <Row
        title={`From ${start?.name ?? START_NAMES[start?.kind ?? 'here']}`}
        onPress={() => navigation.push('Search', {picksStart: true})}
      />
      {text && !isChosen && <Notice kind="caution" text={text} />}
      {text && problem && (
        <Button
          title="Settings"
          label="Settings of the phone"
          look="plain"
          className="min-h-12"
          onPress={openSystemSettings}
        />
      )}
      <AvoidedSpots />
    </View>
  );
}
