import {mdiVolumeHigh} from '@mdi/js';
import {useState} from 'react';

import Button from '@/components/Button';
import Loading from '@/components/Loading';
import LocationOff from '@/components/LocationOff';
import Page from '@/components/Page';
import {useHeading} from '@/hooks/useHeading';
import {useSteadyPosition} from '@/hooks/useSteadyPosition';

import RadarScan from './components/RadarScan';

export default function RadarScreen() {
  const {status, position} = useSteadyPosition();
  const heading = useHeading();
  const [round, setRound] = useState(0);
  if (status === 'denied' || status === 'unavailable') {
    return (
      <Page title="Radar">
        <LocationOff status={status} />
      </Page>
    );
  }
  return (
    <Page
      title="Radar"
      scroll={false}
      footer={
        <Button
          title="Repeat"
          icon={mdiVolumeHigh}
          disabled={!position}
          onPress={() => setRound(round + 1)}
        />
      }>
      {position ? (
        <RadarScan position={position} heading={heading} round={round} />
      ) : (
        <Loading label="Finding your position" />
      )}
    </Page>
  );
}
