import {View} from 'react-native';

import AccessBadge from '@/components/AccessBadge';
import SpokenText from '@/components/guidance/SpokenText';
import TripFacts from '@/components/guidance/TripFacts';
import UpcomingSteps from '@/components/guidance/UpcomingSteps';
import Page from '@/components/Page';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

import CurrentInstruction from './CurrentInstruction';
import GuidanceControls from './GuidanceControls';
import LiveMap from './LiveMap';
import SignalProblem from './SignalProblem';
import {useGuidance} from './useGuidance';

export default function LiveNavigationScreen({
  navigation,
  route: {params},
}: ScreenProps<'LiveNavigation'>) {
  const hasMap = useEdition() === 'wheelchair';
  const {view, position, lastSpoken, send} = useGuidance(params.route);
  const {byHand, route} = view;
  const arrived = view.state === 'arrived';
  // What the screen already says is not shown twice.
  const caption =
    view.instead || lastSpoken === byHand?.note ? null : lastSpoken;
  return (
    <Page
      title={route.placeName}
      footer={
        <GuidanceControls
          view={view}
          send={send}
          onLeave={arrived ? navigation.popToTop : navigation.goBack}
        />
      }>
      <View className="grow gap-3 px-5">
        <CurrentInstruction view={view} />
        {byHand && <SignalProblem note={byHand.note} denied={byHand.denied} />}
        {arrived ? (
          <View accessible className="items-start gap-2">
            <AccessBadge access={route.entrance.access} />
            {route.entrance.note ? <Words>{route.entrance.note}</Words> : null}
          </View>
        ) : (
          <TripFacts remainingM={view.remainingM} floor={view.floor} />
        )}
        {hasMap && <LiveMap route={route} position={position} />}
        {caption && <SpokenText text={caption} />}
        {!hasMap && !view.instead && <UpcomingSteps steps={view.upcoming} />}
      </View>
    </Page>
  );
}
