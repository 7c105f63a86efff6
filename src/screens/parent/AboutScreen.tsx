import { Fragment, useState, type JSX } from 'react';
import { Screen } from '../../components';
import { Line } from '../../components/parent/Line';
import { Section } from '../../components/parent/Section';
import { Spoken } from '../../components/parent/Spoken';
import { Verbatim } from '../../components/parent/Verbatim';
import { LICENCES } from '../../content/licences';
import { labels } from '../../content/labels';

const NOTES = [
  ['privacy', ['privacyLocal', 'privacyNone', 'privacyCrashes']],
  ['content', ['syntheticVoice', 'unreviewed', 'silentMode', 'sunniForm', 'otherSchools']],
] as const;

export function AboutScreen(): JSX.Element {
  const [open, setOpen] = useState<string | null>(null);
  return (
    <Screen title={labels.parent.about}>
      {NOTES.map(([title, notes]) => (
        <Section key={title} title={labels.parent[title]}>
          {notes.map((note) => (
            <Spoken key={note} start text={labels.parent[note]} />
          ))}
        </Section>
      ))}
      <Section title={labels.parent.licences}>
        {LICENCES.map(({ name, text }) => (
          <Fragment key={name}>
            <Line
              testID="licence"
              label={name}
              speaks="never"
              aria-expanded={name === open}
              icon={name === open ? 'cross' : 'plus'}
              onPress={() => setOpen(name === open ? null : name)}
            />
            {name === open && <Verbatim text={text} />}
          </Fragment>
        ))}
      </Section>
    </Screen>
  );
}
