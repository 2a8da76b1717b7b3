export { StoryRequestScreen as default } from '@/features/storybook/outlines/StoryRequestScreen';
