import type { JSX } from 'react';
import { Screen } from '../../components';
import { Disclosure } from '../../components/parent/Disclosure';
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
  return (
    <Screen title={labels.parent.about}>
      {NOTES.map(([title, notes]) => (
        <Section key={title} title={labels.parent[title]}>
          {notes.map((note) => (
            <Spoken key={note} start text={labels.parent[note]} />
          ))}
          {title === 'privacy' && (
            <Disclosure testID="privacy-policy" label={labels.offline.policy}>
              <PrivacyPolicy />
            </Disclosure>
          )}
        </Section>
      ))}
      <Section title={labels.parent.licences}>
        {LICENCES.map(({ name, text }) => (
          <Disclosure key={name} testID="licence" label={name} speaks="never">
            <Verbatim text={text} />
          </Disclosure>
        ))}
      </Section>
    </Screen>
  );
}
