import {mdiReplay} from '@mdi/js';
import {View} from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/guidance/ButtonRow';
import SpokenText from '@/components/guidance/SpokenText';
import {stepIcon} from '@/components/guidance/stepIcon';
import TripFacts from '@/components/guidance/TripFacts';
import Icon from '@/components/Icon';
import Page from '@/components/Page';
import Row from '@/components/Row';
import {useEdition} from '@/hooks/useEdition';
import type {ScreenProps} from '@/navigation/screens';

import CurrentInstruction from './CurrentInstruction';
import LiveMap from './LiveMap';
import SignalProblem from './SignalProblem';
import {useGuidance} from './useGuidance';

export default function LiveNavigationScreen({
  navigation,
  route: {params},
}: ScreenProps<'LiveNavigation'>) {
  const hasMap = useEdition() === 'wheelchair';
  const {view, position, lastSpoken, send} = useGuidance(params.route);
  const {byHand, following, instead} = view;
  const arrived = view.state === 'arrived';
  // What the screen already says is not shown twice.
  const caption = arrived || lastSpoken === byHand?.note ? null : lastSpoken;
  return (
    <Page
      title={view.route.placeName}
      footer={
        <ButtonRow>
          <Button
            title="Repeat"
            icon={mdiReplay}
            look={arrived ? 'secondary' : 'primary'}
            className="grow-[3]"
            onPress={() => send({type: 'repeat'})}
          />
          <Button
            title={arrived ? 'Done' : 'End'}
            look={arrived ? 'primary' : 'danger'}
            className="grow"
            onPress={arrived ? navigation.popToTop : navigation.goBack}
          />
        </ButtonRow>
      }>
      <View className="grow gap-3 px-5">
        <CurrentInstruction view={view} />
        {byHand && (
          <SignalProblem problem={byHand} onStep={type => send({type})} />
        )}
        {!arrived && (
          <TripFacts remainingM={view.remainingM} floor={view.floor} />
        )}
        {hasMap ? (
          <LiveMap route={view.route} position={position} />
        ) : (
          following &&
          !instead && (
            <Row
              title="Then"
              detail={following.instruction}
              leading={<Icon path={stepIcon(following)} size={32} />}
            />
          )
        )}
        {caption && <SpokenText text={caption} />}
      </View>
    </Page>
  );
}
