import {mdiAlertCircleOutline, mdiWifiOff} from '@mdi/js';
import {NEEDS_CONNECTION} from '@navmap/core';

import {isOffline} from '@/api/ApiError';
import {useBlindSpoken} from '@/hooks/useSpoken';

import Button from './Button';
import EmptyState from './EmptyState';

/** A read that failed, with nothing saved to show in its place. */
export default function Failure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}) {
  const offline = isOffline(error);
  const title = offline ? NEEDS_CONNECTION : error.message;
  useBlindSpoken(title, 'failure');
  return (
    <EmptyState
      icon={offline ? mdiWifiOff : mdiAlertCircleOutline}
      title={title}
      text={
        offline ? 'The map service cannot be reached just now.' : undefined
      }>
      <Button title="Try again" look="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
