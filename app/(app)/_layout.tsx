export { SignedInLayout as default } from '@/features/navigation/SignedInLayout';
