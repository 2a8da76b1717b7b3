export { EditChildScreen as default } from '@/features/children/EditChildScreen';
