import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { chime } from '../audio/narrator';

/** A tone and a buzz for an answer or a finished activity. */
export function feedback(moment: 'right' | 'wrong' | 'finish'): void {
  chime(moment);
  // A phone with no vibration motor rejects, and needs nothing done about it.
  notificationAsync(moment === 'wrong' ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success).catch(
    () => undefined,
  );
}
