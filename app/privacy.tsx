export { PrivacyNoticeScreen as default } from '@/features/privacy/DocumentScreen';
