import { Fragment, useState, type JSX, type ReactNode } from 'react';
import { Screen } from '../../components';
import { Line } from '../../components/parent/Line';
import { Section } from '../../components/parent/Section';
import { Spoken } from '../../components/parent/Spoken';
import { Verbatim } from '../../components/parent/Verbatim';
import { PrivacyPolicy } from '../../components/PrivacyPolicy';
import { LICENCES } from '../../content/licences';
import { labels } from '../../content/labels';

const NOTES = [
  ['privacy', ['privacyLocal', 'privacyNone', 'privacyCrashes']],
  ['content', ['syntheticVoice', 'unreviewed', 'silentMode', 'sunniForm', 'otherSchools']],
] as const;

export function AboutScreen(): JSX.Element {
  const [open, setOpen] = useState<string | null>(null);
  const folded = (testID: string, title: string, speaks: 'hold' | 'never', text: ReactNode): JSX.Element => (
    <Fragment key={title}>
      <Line
        testID={testID}
        label={title}
        speaks={speaks}
        aria-expanded={title === open}
        icon={title === open ? 'cross' : 'plus'}
        onPress={() => setOpen(title === open ? null : title)}
      />
      {title === open && text}
    </Fragment>
  );
  return (
    <Screen title={labels.parent.about}>
      {NOTES.map(([title, notes]) => (
        <Section key={title} title={labels.parent[title]}>
          {notes.map((note) => (
            <Spoken key={note} start text={labels.parent[note]} />
          ))}
          {title === 'privacy' && folded('privacy-policy', labels.offline.policy, 'hold', <PrivacyPolicy />)}
        </Section>
      ))}
      <Section title={labels.parent.licences}>
        {LICENCES.map(({ name, text }) => folded('licence', name, 'never', <Verbatim text={text} />))}
      </Section>
    </Screen>
  );
}
