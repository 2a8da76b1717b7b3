export { PhotoSourceScreen as default } from '@/features/photo-page/PhotoSourceScreen';
