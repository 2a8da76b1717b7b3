export { AddChildScreen as default } from '@/features/children/AddChildScreen';
