import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { useSaved } from '../../state/store';
import { Spoken } from './Spoken';
import { Verbatim } from './Verbatim';

export function CrashList(): JSX.Element {
  const crashes = useSaved((state) => state.crashes);
  if (crashes.length === 0) return <Spoken text={labels.parent.noCrashes} size="caption" />;
  const newestFirst = crashes.map(({ at, message }) => `${at}\n${message}`).reverse();
  return <Verbatim text={newestFirst.join('\n\n')} />;
}
