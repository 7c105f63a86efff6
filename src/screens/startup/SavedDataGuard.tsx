import { lazy, Suspense, useEffect, useState, type JSX, type ReactNode } from 'react';
import { ErrorBoundary } from '../../components/startup/ErrorBoundary';
import { Notices } from '../../components/startup/Notices';
import { closeGateInBackground } from '../../components/parent/gateClosers';
import { logUncaughtErrors } from '../../state/crashes';
import { loadTheRest, useLoadStatus } from '../../state/savedData';
import { useSaved } from '../../state/store';
import { askToKeepStorage } from '../../storage/keepStorage';
import { StoppedScreen } from './StoppedScreen';

const Recovery = lazy(async () => ({ default: (await import('../sections')).Recovery }));

/** Checking the other children's progress must not hold up the first screen or its first tap. */
const REST_AFTER_MS = 500;

/** Shows its children once the saved data is open and safe to use. It sits inside the navigation container. */
export function SavedDataGuard({ children }: { children: ReactNode }): JSX.Element {
  const status = useLoadStatus();
  const faulty = useSaved((state) => state.faults.length > 0);
  const hasChildren = useSaved((state) => state.profiles.length > 0);
  const [postponed, setPostponed] = useState(false);
  useEffect(() => closeGateInBackground(), []);
  useEffect(() => logUncaughtErrors(), []);
  useEffect(() => {
    // Some browsers put the question to the user, so it waits until there is something to keep.
    if (hasChildren) askToKeepStorage();
  }, [hasChildren]);
  useEffect(() => {
    if (status !== 'ready') return;
    const timer = setTimeout(() => void loadTheRest(), REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function screen(): ReactNode {
    if (status === 'loading') return null;
    if (status !== 'ready') return <StoppedScreen reason={status} />;
    if (!faulty || postponed) return children;
    return (
      <Suspense>
        <Recovery onPostpone={() => setPostponed(true)} />
      </Suspense>
    );
  }

  return (
    <>
      <ErrorBoundary>{screen()}</ErrorBoundary>
      <Notices />
    </>
  );
}
