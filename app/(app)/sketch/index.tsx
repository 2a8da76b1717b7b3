export { LessonListScreen as default } from '@/features/sketch/LessonListScreen';
