import { useEffect, useState, type JSX } from 'react';
import { labels } from '../../content/labels';
import { Button } from '../Button';

interface OnwardProps {
  perfect: boolean;
  onAgain: () => void;
  onNext: () => void;
}

const WAKE_MS = 600;

/** Takes the place of Done, so it wakes late: a double tap would wipe the stars before they were seen. */
export function Onward({ perfect, onAgain, onNext }: OnwardProps): JSX.Element {
  const [asleep, setAsleep] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setAsleep(false), WAKE_MS);
    return () => clearTimeout(timer);
  }, []);
  return perfect ? (
    <Button testID="board-next" icon="next" label={labels.board.nextLetter} disabled={asleep} onPress={onNext} />
  ) : (
    <Button testID="board-again" icon="again" label={labels.app.again} disabled={asleep} onPress={onAgain} />
  );
}
