import {guidanceView} from '@navmap/core';
import {useAtomValue} from 'jotai';
import {useEffect, useRef} from 'react';
import {type ScrollView, View} from 'react-native';

import SpokenText from '@/components/guidance/SpokenText';
import TripFacts from '@/components/guidance/TripFacts';
import UpcomingSteps from '@/components/guidance/UpcomingSteps';
import Page from '@/components/Page';
import {useDevice} from '@/device/useDevice';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';
import type {RunningTrip} from '@/trip/runTrip';

import Avoiding from './Avoiding';
import CurrentInstruction from './CurrentInstruction';
import DeadEnd from './DeadEnd';
import DoorDetails from './DoorDetails';
import GuidanceControls from './GuidanceControls';
import HelpOnTheWay from './HelpOnTheWay';
import LeaveSheet from './LeaveSheet';
import LiveMap from './LiveMap';
import SignalProblem from './SignalProblem';
import {useLeaving} from './useLeaving';

export default function LiveTrip({
  trip,
  lastSpoken,
  navigation,
}: {
  trip: RunningTrip;
  lastSpoken: string | null;
  navigation: ScreenProps<'LiveNavigation'>['navigation'];
}) {
  const {power} = useDevice();
  const hasMap = useEdition() === 'wheelchair';
  const view = guidanceView(useAtomValue(trip.shownAtom));
  const {route, byHand, arrival, trouble, deadEnd, avoiding} = view;
  const {asking, stay, leave} = useLeaving(!arrival);
  // With no map to look at, the phone may lock in a pocket.
  useEffect(() => (hasMap ? power.keepScreenOn() : undefined), [power, hasMap]);
  // With large text the controls lie below the instruction, which must not change out of sight.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [view.step, view.state, trouble?.title]);
  const showsStep = !trouble && !arrival;
  // What the screen already says is not shown twice.
  const caption = showsStep && lastSpoken !== byHand?.note && lastSpoken;
  return (
    <Page
      title={route.placeName}
      scrollRef={scroller}
      onMagicTap={() => trip.send({type: 'repeat'})}
      footer={
        <GuidanceControls
          view={view}
          send={trip.send}
          onLeave={arrival ? navigation.popToTop : leave}
        />
      }>
      <View className="grow gap-3 px-5">
        <CurrentInstruction view={view} />
        {deadEnd && (
          <DeadEnd
            {...deadEnd}
            onChoose={goal => trip.send({type: 'headFor', goal})}
          />
        )}
        {byHand && <SignalProblem note={byHand.note} denied={byHand.denied} />}
        {arrival ? (
          <DoorDetails route={route} />
        ) : (
          <TripFacts remainingM={view.remainingM} floor={view.floor} />
        )}
        {avoiding && (
          <Avoiding
            obstacle={avoiding}
            onUndo={() => trip.send({type: 'undoBlocked'})}
          />
        )}
        <HelpOnTheWay view={view} trip={trip} />
        {hasMap && !view.closed && (
          <LiveMap route={route} position={view.position} />
        )}
        {caption ? <SpokenText text={caption} /> : null}
        {!hasMap && showsStep && <UpcomingSteps steps={view.upcoming} />}
      </View>
      {asking && <LeaveSheet onStay={stay} onLeave={leave} />}
    </Page>
  );
}
