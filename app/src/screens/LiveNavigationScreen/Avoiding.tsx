import {avoidingWords, keptObstacleName, type Obstacle} from '@navmap/core';
import {useNavigation} from '@react-navigation/native';

import Button from '@/components/Button';
import ButtonRow from '@/components/guidance/ButtonRow';
import Notice from '@/components/Notice';

export default function Avoiding({
  obstacle,
  onUndo,
}: {
  obstacle: Obstacle;
  onUndo: () => void;
}) {
  const navigation = useNavigation();
  const spot = {...obstacle.spot, name: keptObstacleName(obstacle)};
  return (
    <>
      <Notice text={avoidingWords(obstacle)} />
      <ButtonRow>
        <Button
          title="Undo"
          label={`Undo avoiding ${obstacle.name}`}
          look="secondary"
          className="grow"
          onPress={onUndo}
        />
        <Button
          title="Tell the team"
          look="secondary"
          className="grow"
          onPress={() => navigation.navigate('Feedback', {spot})}
        />
      </ButtonRow>
    </>
  );
}
