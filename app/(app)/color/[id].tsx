export { ColoringScreen as default } from '@/features/coloring/ColoringScreen';
