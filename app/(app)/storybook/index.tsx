export { HeroScreen as default } from '@/features/storybook/HeroScreen';
