export { ErrorScreen as ErrorBoundary } from '@/features/navigation/ErrorScreen';
export { RootLayout as default } from '@/features/navigation/RootLayout';
