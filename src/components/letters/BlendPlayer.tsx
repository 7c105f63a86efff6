import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { useTapShield } from '../../hooks/useTapShield';
import type { Blend } from '../../rules/letters/blends';
import { space } from '../../theme';
import { Beckon } from '../Beckon';
import { ControlFrame } from '../ControlFrame';
import { controlLayout } from '../controlLayout';
import { IconButton } from '../IconButton';
import { CARD } from '../layout';
import { SpeakButton } from '../SpeakButton';
import { layOutBlend } from './blendLayout';
import { JoiningWord } from './JoiningWord';
import { Reveal } from './Reveal';
import { POINTER_SHARE, SyllableTiles } from './SyllableTiles';
import { useBlending } from './useBlending';

interface BlendPlayerProps extends Room {
  blend: Blend;
  promptAr: string;
  /** Said once the pieces are one, where that has changed their shape. */
  noteAr?: string;
  onEnd: () => void;
}

function Take({
  blend,
  promptAr,
  noteAr,
  onEnd,
  isFirst,
  onAgain,
  ...room
}: BlendPlayerProps & { isFirst: boolean; onAgain: () => void }): JSX.Element {
  const blending = useBlending(blend, isFirst ? promptAr : undefined, noteAr);
  const joined = blending.phase === 'joined';
  useTapShield();

  const frame = controlLayout(room);
  const { sideways, page, button: size } = frame;
  const picture = sideways
    ? Math.min(page.height - space.xl, page.width * 0.3)
    : Math.min(page.height * 0.44, page.width * 0.8);
  const width = page.width - space.lg - (sideways ? picture + space.lg : 0);
  const height = Math.round(Math.min(page.height * (sideways ? 0.58 : 0.33), width * 0.5));
  const layout = layOutBlend(blend, { width, height });
  const controls = (
    <>
      <IconButton
        testID="blend-again"
        icon="again"
        label={labels.app.again}
        size={size}
        disabled={!joined}
        onPress={onAgain}
      />
      <SpeakButton testID="blend-listen" clips={[joined ? blend.wholeAr : promptAr]} size={size} />
      <Beckon take={joined ? 'joined' : null} style={{ width: size, height: size }}>
        {(joined || !isFirst) && (
          <IconButton
            testID="today-next"
            icon="next"
            variant="primary"
            label={labels.app.next}
            size={size}
            onPress={onEnd}
          />
        )}
      </Beckon>
    </>
  );
  const stage = {
    flex: 1,
    flexDirection: sideways ? 'row-reverse' : 'column',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  } as const;
  return (
    <ControlFrame layout={frame} controls={controls}>
      <View testID="blend" style={[CARD, stage]}>
        <Reveal picture={blend.picture} shown={joined} size={picture} />
        <View style={{ width, marginBottom: (height * POINTER_SHARE) / 2 }}>
          {blending.phase === 'apart' ? (
            <SyllableTiles pieces={blend.pieces} layout={layout} blending={blending} />
          ) : (
            <JoiningWord blend={blend} layout={layout} />
          )}
        </View>
      </View>
    </ControlFrame>
  );
}

/** Syllables that sound as they are touched and slide together into their word, as often as the child likes. */
export function BlendPlayer(props: BlendPlayerProps): JSX.Element {
  const [take, setTake] = useState(0);
  return <Take key={take} {...props} isFirst={take === 0} onAgain={() => setTake(take + 1)} />;
}
