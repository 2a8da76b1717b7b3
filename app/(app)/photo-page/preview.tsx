export { PreviewScreen as default } from '@/features/photo-page/preview/PreviewScreen';
