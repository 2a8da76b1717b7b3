export { LessonScreen as default } from '@/features/sketch/LessonScreen';
