export { CropScreen as default } from '@/features/photo-page/crop/CropScreen';
