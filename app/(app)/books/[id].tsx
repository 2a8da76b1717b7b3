export { ReaderScreen as default } from '@/features/storybook/reader/ReaderScreen';
