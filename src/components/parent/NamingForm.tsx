import { useState, type JSX } from 'react';
import { labels } from '../../content/labels';
import type { NamelessChild } from '../../contracts/backup';
import type { ById, ChildProfile } from '../../contracts/records';
import { nameProblem, tidyName } from '../../rules/names';
import { colours } from '../../theme';
import { Button } from '../Button';
import { Avatar } from '../profiles/Avatar';
import { ChildHeading } from './ChildHeading';
import { ErrorLabel } from './ErrorLabel';
import { Section } from './Section';
import { Spoken } from './Spoken';
import { TextField } from './TextField';
import { Totals } from './Totals';

interface NamingFormProps {
  found: readonly NamelessChild[];
  /** The children on this device. One of them who is found again keeps their name. */
  here: readonly ChildProfile[];
  action: string;
  onNamed: (newcomers: ChildProfile[]) => void;
}

/** Shows children whose progress has come without a name, and asks for the names. */
export function NamingForm({ found, here, action, onNamed }: NamingFormProps): JSX.Element {
  const [names, setNames] = useState<ById<string>>({});
  const [submitted, setSubmitted] = useState(false);
  const newcomers = found
    .filter(({ id }) => here.every((child) => child.id !== id))
    .map(({ id, avatar }) => ({ id, name: tidyName(names[id] ?? ''), avatar }));
  const errors = new Map(
    newcomers.flatMap(({ id, name }, index) => {
      const problem = nameProblem(name, [...here, ...newcomers.slice(0, index)]);
      return problem ? [[id, labels.profiles[problem]]] : [];
    }),
  );

  function submit(): void {
    setSubmitted(true);
    const createdAt = new Date().toISOString();
    if (errors.size === 0) onNamed(newcomers.map((child) => ({ ...child, createdAt })));
  }

  return (
    <>
      {newcomers.length > 0 && <Spoken text={labels.parent.nameChildren} />}
      {found.map(({ id, avatar, progress }) => {
        const named = here.find((child) => child.id === id);
        return (
          <Section key={id}>
            {named ? (
              <ChildHeading child={named} />
            ) : (
              <TextField
                testID="child-name"
                label={labels.parent.childName}
                placeholder={labels.parent.childName}
                beside={<Avatar avatar={avatar} size={56} />}
                autoCapitalize="words"
                value={names[id] ?? ''}
                onChangeText={(typed) => setNames({ ...names, [id]: typed })}
                error={submitted ? errors.get(id) : undefined}
                errorTestID="profile-error"
              />
            )}
            <Totals progress={progress} />
            {named && <Spoken text={labels.parent.willMerge} size="caption" colour={colours.inkSoft} />}
          </Section>
        );
      })}
      {/* The field at fault may have scrolled out of sight. */}
      {submitted && errors.size > 0 && found.length > 1 && (
        <ErrorLabel testID="naming-error" text={[...errors.values()][0]} />
      )}
      <Button testID="naming-save" icon="check" label={action} onPress={submit} />
    </>
  );
}
