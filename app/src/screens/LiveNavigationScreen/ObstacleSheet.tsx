import {goRoundLabel, type Obstacle} from '@navmap/core';

import Button from '@/components/Button';
import Sheet from '@/components/Sheet';
import Words from '@/components/Words';

/** The second of two presses, so that a brush of the screen closes nothing. The likeliest obstacle is first. */
export default function ObstacleSheet({
  obstacles,
  onChoose,
  onClose,
}: {
  obstacles: readonly Obstacle[];
  onChoose: (obstacle: Obstacle) => void;
  onClose: () => void;
}) {
  return (
    <Sheet title="What is in the way?" onClose={onClose}>
      {obstacles.map((obstacle, index) => (
        <Button
          key={obstacle.name}
          title={goRoundLabel(obstacle)}
          look={index === 0 ? 'primary' : 'secondary'}
          onPress={() => onChoose(obstacle)}
        />
      ))}
      <Words variant="small" tone="muted">
        Your routes will avoid it for 24 hours. You can undo this.
      </Words>
    </Sheet>
  );
}
