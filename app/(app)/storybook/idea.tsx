export { IdeaScreen as default } from '@/features/storybook/idea/IdeaScreen';
