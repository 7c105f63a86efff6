import { FlatList } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { deviceSpeaker } from '../audio/deviceSpeaker';
import { Deck } from '../components/cards/Deck';
import { TopicTile } from '../components/topics/TopicTile';
import { LESSONS } from '../content/course';
import { GUIDES } from '../content/guides';
import { TOPICS } from '../content/topics';

/** A module runs when it is first touched. These touch the slow ones before a tap does, the core's first. */
export const WARM_UPS: (() => unknown)[] = [
  () => deviceSpeaker.prepare(),
  () => [TOPICS, TopicTile, Deck, FlatList],
  () => [LESSONS, GUIDES],
  () => [Animated.View, useAnimatedStyle, withTiming],
  () => [Gesture.Pan(), GestureDetector, GestureHandlerRootView],
];
