import {
  type Coverage,
  COVERAGE_WORDS,
  type Facility,
  type Filtered,
  hiddenWords,
  type PlaceDetail,
  undrawnWords,
} from '@navmap/core';

import PlaceFacilityRow from '@/components/PlaceFacilityRow';
import Section from '@/components/Section';
import Words from '@/components/Words';
import {useEdition} from '@/hooks/useEdition';

import type {Floor} from '../floorContents';
import {whereOnFloor} from '../whereOnFloor';

export default function FacilityList({
  title,
  place,
  floor,
  facilities: {shown, hidden, undrawn},
  coverage = 'complete',
}: {
  title: string;
  place: PlaceDetail;
  floor?: Floor;
  facilities: Filtered<Facility>;
  coverage?: Coverage;
}) {
  const edition = useEdition();
  const remarks = [
    hiddenWords(hidden, coverage),
    undrawnWords(undrawn, coverage),
    coverage !== 'complete' && COVERAGE_WORDS[coverage],
  ].filter(remark => typeof remark === 'string');
  if (shown.length + remarks.length === 0) {
    remarks.push('None to show');
  }
  return (
    <Section title={title}>
      {shown.map(facility => (
        <PlaceFacilityRow
          key={facility.id}
          facility={facility}
          place={place}
          detail={whereOnFloor(facility, place, floor, edition).join('. ')}
        />
      ))}
      {remarks.map(remark => (
        <Words key={remark} tone="muted" className="pt-2">
          {remark}
        </Words>
      ))}
    </Section>
  );
}
