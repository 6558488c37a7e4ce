import {mdiAlertCircleOutline} from '@mdi/js';
import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {useSpoken} from '@/hooks/useSpoken';

import Button from './Button';
import EmptyState from './EmptyState';
import Page from './Page';

const TITLE = 'This screen has stopped working';
const ADVICE = 'Any guidance that is under way goes on.';

function BrokenScreen({resetErrorBoundary}: FallbackProps) {
  // An alert, so that a prompt of guidance does not cut it off.
  useSpoken(`${TITLE}. ${ADVICE}`, 'brokenScreen', 'alert');
  return (
    <Page
      title="Something went wrong"
      footer={<Button title="Try again" onPress={resetErrorBoundary} />}>
      <EmptyState icon={mdiAlertCircleOutline} title={TITLE} text={ADVICE} />
    </Page>
  );
}

/** A screen that throws takes down only itself, and says so aloud. */
export default function ScreenBoundary({children}: {children: ReactNode}) {
  return (
    <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
  );
}
