import type { JSX, ReactNode } from 'react';

/** Here each finger reaches the view under it, so none is lost. See the Android twin. */
export function FingerRescue({ children }: { children: ReactNode }): JSX.Element {
  return <>{children}</>;
}
