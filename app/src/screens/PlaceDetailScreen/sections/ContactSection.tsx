import {mdiClockOutline, mdiPhone} from '@mdi/js';
import {hoursLines, opennessWords} from '@navmap/core';
import {useState} from 'react';
import {Linking, View} from 'react-native';

import Row from '@/components/Row';
import RowIcon from '@/components/RowIcon';
import SpokenNotice from '@/components/SpokenNotice';
import type {KnownPlace} from '@/hooks/usePlace';

import {useOpenNow} from '../useOpenNow';

/** A dialler would run `*` and `#` as commands, and "(0)" is left out after a country code. */
const dialled = (phone: string) =>
  phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/(?!^\+)\D/g, '');

export default function ContactSection({
  place,
  refresh,
}: {
  place: KnownPlace;
  refresh: () => void;
}) {
  const {openingHours, phone} = place;
  const openNow = useOpenNow(place, refresh);
  const [cannotCall, setCannotCall] = useState(false);
  return (
    <View className="px-5">
      {openingHours && (
        <Row
          title={opennessWords(openNow)}
          detail={hoursLines(openingHours).join('\n')}
          leading={<RowIcon path={mdiClockOutline} />}
        />
      )}
      {phone && (
        <Row
          title={`Call ${phone}`}
          leading={<RowIcon path={mdiPhone} />}
          onPress={() => {
            Linking.openURL(`tel:${dialled(phone)}`).catch(() =>
              setCannotCall(true),
            );
          }}
        />
      )}
      {cannotCall && (
        <SpokenNotice
          kind="error"
          text="This device cannot make calls"
          className="mt-2"
        />
      )}
    </View>
  );
}
