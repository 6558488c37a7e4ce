import {
  durationWords,
  instructionCountWords,
  noticesOf,
  type Route,
  writtenDistance,
} from '@navmap/core';
import {View} from 'react-native';

import {classes} from '@/components/classes';
import Heading from '@/components/Heading';
import Notice from '@/components/Notice';
import Words from '@/components/Words';

function NoticeList({
  title,
  notices,
  warns,
}: {
  title: string;
  notices: string[];
  warns?: boolean;
}) {
  const tone = warns ? 'caution' : 'ink';
  return (
    notices.length > 0 && (
      <View
        className={classes(
          'gap-1 rounded-xl p-3',
          warns ? 'bg-caution-tint' : 'bg-field',
        )}>
        <Heading level={3} variant="label" tone={tone}>
          {title}
        </Heading>
        {notices.map(notice => (
          <View key={notice} accessible className="flex-row gap-2">
            <Words aria-hidden variant="small" tone={tone}>
              •
            </Words>
            <Words variant="small" tone={tone} className="flex-1">
              {notice}
            </Words>
          </View>
        ))}
      </View>
    )
  );
}

/** The figures, and all that she should know before setting off. */
export default function SummarySection({
  route,
  whichDoor,
}: {
  route: Route;
  whichDoor: string | null;
}) {
  const {ends, warnings, details} = noticesOf(route);
  return (
    <View className="gap-3 px-5 py-3">
      <View>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
          <Heading variant="display">
            {writtenDistance(route.distanceM)}
          </Heading>
          <Words variant="title" tone="deep">
            {durationWords(route.durationS)}
          </Words>
        </View>
        <Words tone="muted">{instructionCountWords(route)}</Words>
      </View>
      <NoticeList title="Warnings" notices={warnings} warns />
      {[...ends, ...(whichDoor ? [whichDoor] : [])].map(text => (
        <Notice key={text} text={text} />
      ))}
      <NoticeList title="What to expect" notices={details} />
    </View>
  );
}
