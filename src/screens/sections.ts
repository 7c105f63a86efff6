// The screens that load after the first one, each under its route's name.
export { TopicsScreen as Topics } from './topics/TopicsScreen';
export { WordCardsScreen as WordCards } from './topics/WordCardsScreen';
export { ExerciseScreen as Exercise } from './exercises/ExerciseScreen';
export { TopicQuizScreen as TopicQuiz } from './exercises/TopicQuizScreen';
export { ExercisesScreen as Exercises } from './exercises/ExercisesScreen';
export { FoundationScreen as Foundation } from './lessons/FoundationScreen';
export { LessonsScreen as Lessons } from './lessons/LessonsScreen';
export { LessonScreen as Lesson } from './lessons/LessonScreen';
export { GateScreen as Gate } from './parent/GateScreen';
export { ParentAreaScreen as ParentArea } from './parent/ParentAreaScreen';
export { ReportScreen as Report } from './parent/ReportScreen';
export { AboutScreen as About } from './parent/AboutScreen';
export { EditProfileScreen as EditProfile } from './profiles/EditProfileScreen';
export { RecoveryScreen as Recovery } from './parent/RecoveryScreen';
export { GamesScreen as Games } from './games/GamesScreen';
export { GameScreen as Game } from './games/GameScreen';
