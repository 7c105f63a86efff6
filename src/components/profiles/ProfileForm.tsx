import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { ProfileDraft } from '../../contracts/records';
import { usePage } from '../../hooks/usePage';
import { tidyName } from '../../rules/names';
import type { ProfileProblem } from '../../state/profiles';
import { space } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Centre } from '../layout';
import { TextField } from '../parent/TextField';
import { Spoken } from '../parent/Spoken';
import { Avatar } from './Avatar';
import { AvatarChoices } from './AvatarChoices';
import { Hop } from './Hop';

interface ProfileFormProps {
  initial: ProfileDraft;
  onSave: (draft: ProfileDraft) => ProfileProblem | null;
  onSaved: () => void;
}

export const FORM_WIDTH = 480;
/** The height of the field, the choices and the button, less the choices' pictures. */
const FIXED_HEIGHT = 260;

export function ProfileForm({ initial, onSave, onSaved }: ProfileFormProps): JSX.Element {
  const navigation = useNavigation();
  const page = usePage();
  const [name, setName] = useState(initial.name);
  const [avatar, setAvatar] = useState(initial.avatar);
  const [problem, setProblem] = useState<ProfileProblem | null>(null);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const saved = useRef(false);
  const width = Math.min(page.width, FORM_WIDTH);
  const portrait = Math.min(200, Math.max(64, page.height - FIXED_HEIGHT - width * 0.72));

  usePreventRemove(tidyName(name) !== initial.name || avatar !== initial.avatar, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setExit(data.action),
  );

  function save(): void {
    const refusal = onSave({ name, avatar });
    setProblem(refusal);
    saved.current = refusal === null;
    if (saved.current) onSaved();
  }

  return (
    <Form style={{ width }}>
      <Centre>
        <Hop take={avatar}>
          <Avatar avatar={avatar} size={portrait} />
        </Hop>
      </Centre>
      <TextField
        testID="profile-name"
        label={labels.profiles.name}
        autoCapitalize="words"
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          setProblem(null);
        }}
        error={problem ? labels.profiles[problem] : undefined}
        errorTestID="profile-error"
      />
      <View>
        <Spoken text={labels.profiles.pickAvatar} size="heading" />
        <AvatarChoices width={width} chosen={avatar} onChoose={setAvatar} />
      </View>
      <Button
        testID="profile-save"
        icon="check"
        label={labels.profiles.save}
        disabled={tidyName(name) === ''}
        onPress={save}
      />
      {exit && (
        <Dialog label={labels.profiles.leaveUnsaved} onClose={() => setExit(null)}>
          <Spoken text={labels.profiles.leaveUnsaved} size="heading" />
          <Button testID="profile-stay" label={labels.profiles.stay} onPress={() => setExit(null)} />
          <Button
            testID="profile-leave"
            variant="secondary"
            label={labels.profiles.leave}
            onPress={() => navigation.dispatch(exit)}
          />
        </Dialog>
      )}
    </Form>
  );
}

const Form = styled.View`
  flex-grow: 1;
  align-self: center;
  gap: ${space.md}px;
`;
