export { CreationScreen as default } from '@/features/viewer/CreationScreen';
