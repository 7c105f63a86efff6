import type { JSX } from 'react';
import { say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { Face } from '../../contracts/face';
import { radii, space, tints } from '../../theme';
import { FaceView } from '../FaceView';
import { Touchable } from '../Touchable';

interface SubjectProps {
  face: Face;
  width: number;
  height: number;
}

/** What a question is about. A tap says it again. */
export function Subject({ face, width, height }: SubjectProps): JSX.Element {
  const look = { width, height, borderRadius: radii.lg, backgroundColor: tints.time.pale };
  return (
    <Touchable
      testID="subject"
      label={face.label?.trim() || (face.sayAr ?? labels.app.listen)}
      speaks="never"
      onPress={() => face.sayAr && say(face.sayAr)}
      style={look}
    >
      <FaceView face={face} width={width - space.md} height={height - space.md} />
    </Touchable>
  );
}
